import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { findLanguage, isArabicOrEnglish } from '@mafhoom/common/languages';
import type { TextStyle } from 'react-native';

export type FontSize = 12 | 14 | 16 | 18 | 20 | 22 | 24 | 26 | 36;

export type FontWeight = 400 | 500 | 600 | 700;

export const FONT_ASSETS = {
  IBMPlexSansArabic400: IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic500: IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic600: IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic700: IBMPlexSansArabic_700Bold,
};

const LATIN_LINE_HEIGHT = 1.45;
/** Arabic marks are clipped below 1.6; Indic and Thai marks need the same room. */
const NON_LATIN_LINE_HEIGHT = 1.65;

/** The bundled font covers only Arabic and English, so other languages use the system font. */
export function getFontStyle(language: string, fontSize: number, weight: FontWeight): TextStyle {
  const isLatin = findLanguage(language)?.script === 'Latin';
  const lineHeight = Math.round(fontSize * (isLatin ? LATIN_LINE_HEIGHT : NON_LATIN_LINE_HEIGHT));
  return isArabicOrEnglish(language)
    ? { fontSize, lineHeight, fontFamily: `IBMPlexSansArabic${weight}` }
    : { fontSize, lineHeight, fontWeight: `${weight}` };
}

/** Input and result text get smaller as they get longer. */
export function getContentFontSize(text: string): FontSize {
  if (text.length <= 70) return 24;
  if (text.length <= 140) return 22;
  if (text.length <= 280) return 20;
  return 18;
}
