import { createContext, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS, TOUCH_TARGET_SIZE, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from '../text/Icon';
import { BUTTON_VARIANTS, type ButtonVariant } from './buttonVariants';
import { Touchable, type TouchableProps } from './Touchable';

/** Disables every `IconButton` in its subtree. */
export const DisabledGroupContext = createContext(false);

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  variant?: ButtonVariant;
  /** Overrides the foreground of `variant`. */
  color?: ColorName;
}

export function IconButton({
  icon,
  variant = 'plain',
  color,
  isDisabled,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const isGroupDisabled = use(DisabledGroupContext);
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      // Never undefined: Android keeps a view disabled until the state is explicitly false.
      isDisabled={isDisabled || isGroupDisabled}
      style={[
        styles.button,
        variant === 'plain' && styles.plain,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  // Six result actions share a row, also in a 320 dp window.
  plain: { flexShrink: 1, minWidth: 42 },
});
