import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useInterfaceDirection } from '../../i18n/InterfaceLanguageProvider';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

const DIRECTIONAL_ICON = /^(chevron|arrow)-(back|forward)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains it has the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'textSecondary',
}: IconProps): ReactNode {
  const { colors } = useTheme();
  const isMirrored = useInterfaceDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
