import { UNDETERMINED_LANGUAGE } from '@mafhoom/common/api';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/text/AppText';
import { inferTextDirection } from '../../../i18n/textDirection';

/** Latin-1 and general punctuation, which the bundled font covers. */
const WESTERN_TEXT = /^[\u0020-\u00FF\u2010-\u2026]*$/;

function inferDisplayLanguage(text: string): string {
  if (inferTextDirection(text) === 'rtl') return 'ar';
  return WESTERN_TEXT.test(text) ? 'en' : UNDETERMINED_LANGUAGE;
}

/** Text from a photo, in the font and direction of its script while `language` is unknown. */
export function SourceText({
  text,
  language,
}: {
  text: string;
  language?: string | null;
}): ReactNode {
  return (
    <AppText language={language ?? inferDisplayLanguage(text)} size={18}>
      {text}
    </AppText>
  );
}
