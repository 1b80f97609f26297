import { getLanguageDirection } from '@mafhoom/common/languages';
import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useInterfaceLanguage } from '../../i18n/InterfaceLanguageProvider';
import { addDirectionMarks } from '../../i18n/textDirection';
import { useTheme } from '../../theme/ThemeContext';
import type { ColorName } from '../../theme/tokens';
import { getFontStyle, type FontSize, type FontWeight } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  /** Decides the font, line height and direction. Defaults to the interface language. */
  language?: string;
  size?: FontSize;
  weight?: FontWeight;
  color?: ColorName;
  isCentered?: boolean;
}

/** Space it with the parent's `gap` or padding: its own start and end margins do not mirror. */
export function AppText({
  language,
  size = 16,
  weight = 400,
  color = 'text',
  isCentered = false,
  selectable,
  style,
  children,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  const interfaceLanguage = useInterfaceLanguage();
  const textLanguage = language ?? interfaceLanguage;
  const direction = getLanguageDirection(textLanguage);
  const content = typeof children === 'string' ? addDirectionMarks(children, direction) : children;
  const startEdge = direction === 'rtl' ? 'right' : 'left';
  const baseStyle: TextStyle = {
    ...getFontStyle(textLanguage, size, weight),
    color: colors[color],
    // Native text swaps `left` and `right` unless its own layout direction is left to right.
    direction: 'ltr',
    writingDirection: direction,
    textAlign: isCentered ? 'center' : startEdge,
  };
  return (
    <Text
      accessibilityLanguage={textLanguage}
      // Copying a selection would include the direction marks.
      selectable={selectable && content === children}
      style={[baseStyle, style]}
      {...textProps}
    >
      {content}
    </Text>
  );
}
