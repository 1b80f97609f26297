import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { AppTextInput } from '../text/AppTextInput';
import { Icon } from '../text/Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  /** Use on a `surface` background, such as a sheet. */
  isInset?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  query,
  onChangeQuery,
  isInset = false,
  style,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.field, isInset && styles.inset, style]}>
      <Icon name="search" size={20} />
      <AppTextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon="close-circle"
          color="textSecondary"
          onPress={() => onChangeQuery('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  inset: { borderColor: colors.surfaceInset, backgroundColor: colors.surfaceInset },
  input: { flex: 1, minHeight: TOUCH_TARGET_SIZE },
  clearButton: { marginEnd: -SPACING.md },
}));
