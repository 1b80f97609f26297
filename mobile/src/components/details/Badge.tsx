import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Badge({ label, icon, style }: BadgeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      {icon && <Icon name={icon} size={16} color="accent" />}
      <AppText size={12} weight={600} color="accent" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentContainer,
  },
}));
