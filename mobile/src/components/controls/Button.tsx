import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, type ColorName } from '../../theme/tokens';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Touchable, type TouchableProps } from './Touchable';

const COMPACT_HEIGHT = 36;

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon?: IconName;
  /** Overrides the foreground of `variant`. */
  color?: ColorName;
  isCompact?: boolean;
}

export function Button({
  variant = 'filled',
  icon,
  color,
  isCompact = false,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      hitSlop={isCompact ? (TOUCH_TARGET_SIZE - COMPACT_HEIGHT) / 2 : 0}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={isCompact ? 16 : 20} color={color ?? foreground} />}
      <AppText
        size={isCompact ? 14 : 16}
        weight={600}
        color={color ?? foreground}
        isCentered
        style={styles.label}
      >
        {touchableProps.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  regular: { minWidth: 2 * TOUCH_TARGET_SIZE },
  compact: { minHeight: COMPACT_HEIGHT, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
