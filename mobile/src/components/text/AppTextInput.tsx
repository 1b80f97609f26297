import { getLanguageDirection } from '@mafhoom/common/languages';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useInterfaceLanguage } from '../../i18n/InterfaceLanguageProvider';
import { inferTextDirection } from '../../i18n/textDirection';
import { useTheme } from '../../theme/ThemeContext';
import { getFontStyle, type FontSize } from '../../theme/typography';

interface AppTextInputProps extends TextInputProps {
  label: string;
  value: string;
  /** The language of `value`, if known. It decides the font; the direction follows `value`. */
  language?: string;
  size?: FontSize;
  ref?: Ref<TextInput>;
}

export function AppTextInput({
  label,
  value,
  language,
  size = 16,
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors } = useTheme();
  const interfaceLanguage = useInterfaceLanguage();
  const direction = inferTextDirection(value) ?? getLanguageDirection(interfaceLanguage);
  const fontLanguage = (value && language) || (direction === 'rtl' ? 'ar' : 'en');
  return (
    <TextInput
      aria-label={label}
      value={value}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      style={[
        styles.input,
        getFontStyle(fontLanguage, size, 400),
        {
          color: colors.text,
          writingDirection: direction,
          textAlign: direction === 'rtl' ? 'right' : 'left',
        },
        // iOS misplaces the text of a single-line field that has a line height.
        inputProps.multiline ? styles.multiline : { lineHeight: undefined },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { verticalAlign: 'top' },
});
