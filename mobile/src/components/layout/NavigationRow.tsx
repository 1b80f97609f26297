import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { SPACING, type Tone } from '../../theme/tokens';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { IconTile } from './IconTile';

interface NavigationRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  /** Replaces the chevron, for example with a count. */
  value?: string;
  /** Marks the row whose detail is open in the other column. */
  isSelected?: boolean;
  onPress: () => void;
}

export function NavigationRow({
  icon,
  tone,
  title,
  description,
  value,
  isSelected = false,
  onPress,
}: NavigationRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      label={title}
      accessibilityHint={description ?? value}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.labels}>
        <AppText weight={500} color={isSelected ? 'accent' : 'text'}>
          {title}
        </AppText>
        {description !== undefined && (
          <AppText size={14} color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {value === undefined ? (
        <Icon name="chevron-forward" size={18} />
      ) : (
        <AppText size={14} weight={600} color="textSecondary">
          {value}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  selected: { backgroundColor: colors.accentContainer },
  labels: { flex: 1 },
}));
