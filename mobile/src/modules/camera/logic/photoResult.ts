import { isLanguageCode } from '@mafhoom/common/languages';
import { isTranslated, type TranslationResult } from '../../../services/translation/textTranslator';
import { createTranslation, type Translation } from '../../../state/historyEntry';

/** The answer to a request for a sentence or a page. */
export type PhotoResult =
  | { kind: 'uncertain-source'; bestGuess: string }
  | { kind: 'translated' | 'unchanged'; translation: Translation; languages: string[] };

export function createPhotoResult(
  request: { text: string; source: string },
  result: TranslationResult,
  languages = [result.source],
): PhotoResult {
  if (result.isSourceUncertain) return { kind: 'uncertain-source', bestGuess: result.source };
  return {
    kind: isTranslated(result) ? 'translated' : 'unchanged',
    translation: createTranslation(request, result, 'image'),
    languages: languages.filter(isLanguageCode),
  };
}
