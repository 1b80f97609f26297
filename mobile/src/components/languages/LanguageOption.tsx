import { AUTO_DETECT } from '@mafhoom/common/api';
import { findLanguage } from '@mafhoom/common/languages';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/formatters';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';

interface LanguageOptionProps {
  code: string;
  isSelected: boolean;
  disabledReason?: string;
  onPress: () => void;
}

export function LanguageOption({
  code,
  isSelected,
  disabledReason,
  onPress,
}: LanguageOptionProps): ReactNode {
  const styles = useStyles();
  const name = useFormatters().formatLanguage(code);
  const endonym = findLanguage(code)?.endonym ?? name;
  return (
    <Touchable
      role="radio"
      label={name}
      aria-checked={isSelected}
      accessibilityHint={disabledReason}
      isDisabled={disabledReason !== undefined}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      {code === AUTO_DETECT && (
        <Icon name="sparkles" size={18} color={isSelected ? 'accent' : 'primary'} />
      )}
      <View style={styles.names}>
        <AppText weight={500} color={isSelected ? 'accent' : 'text'}>
          {name}
        </AppText>
        {endonym !== name && (
          <AppText language={code} size={14} color="textSecondary">
            {endonym}
          </AppText>
        )}
        {disabledReason !== undefined && (
          <AppText size={12} style={styles.reason}>
            {disabledReason}
          </AppText>
        )}
      </View>
      {isSelected && <Icon name="checkmark-circle" color="accent" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control,
  },
  selected: { backgroundColor: colors.accentContainer },
  names: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  reason: { width: '100%' },
}));
