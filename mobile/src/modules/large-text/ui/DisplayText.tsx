import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from '../../../components/text/AppText';
import { getFontStyle } from '../../../theme/typography';

interface DisplayTextProps extends AppTextProps {
  language: string;
  fontSize: number;
}

/** Ignores the system font scale, because the slider sets the exact size. */
export function DisplayText({ fontSize, style, ...textProps }: DisplayTextProps): ReactNode {
  return (
    <AppText
      allowFontScaling={false}
      isCentered
      style={[getFontStyle(textProps.language, fontSize, 700), style]}
      {...textProps}
    />
  );
}
