import { type DetectResponse, UNDETERMINED_LANGUAGE } from '@mafhoom/common/api';
import { isLanguageCode } from '@mafhoom/common/languages';
import { extractSample } from './extractSample';
import { loadEld } from './loadEld';
import { scoreHanText } from './scoreHanText';
import { type LanguageScore, scoreLanguages } from './scoreLanguages';

export type LanguageDetector = (text: string) => DetectResponse;

// Above 1, because the raw scores are overconfident on single words.
const SOFTMAX_TEMPERATURE = 1.2;

/** Returns the best supported language, with its softmax probability as the confidence. */
function selectLanguage(scores: LanguageScore[]): DetectResponse {
  const [best] = scores
    .filter(({ code }) => isLanguageCode(code))
    .sort((a, b) => b.score - a.score);
  const totalOdds = scores.reduce(
    (total, { score }) => total + Math.exp((score - best.score) / SOFTMAX_TEMPERATURE),
    0,
  );
  return { lang: best.code, confidence: Math.round(1000 / totalOdds) / 1000 };
}

export async function createLanguageDetector(): Promise<LanguageDetector> {
  const eld = await loadEld();
  return (text) => {
    const sample = extractSample(text);
    if (!sample) return { lang: UNDETERMINED_LANGUAGE, confidence: 0 };
    return selectLanguage(
      sample.script === 'Han' ? scoreHanText(sample.words.join('')) : scoreLanguages(eld, sample),
    );
  };
}
