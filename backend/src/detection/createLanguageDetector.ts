import { type DetectResponse, UNDETERMINED_LANGUAGE } from '@mafhoom/common/api';
import { LANGUAGES } from '@mafhoom/common/languages';
import { isCommonEnglishWord } from './englishWords';
import { extractSample } from './extractSample';
import { loadEld } from './loadEld';

export type LanguageDetector = (text: string) => DetectResponse;

const ELD_CODES: Record<string, string> = { id: 'ms', ms: '', nb: 'no', 'zh-Hans': 'zh' };
const PRIORS: Record<string, number> = { ar: 4, en: 3.5 };

export async function createLanguageDetector(): Promise<LanguageDetector> {
  const eld = await loadEld();
  return (text) => {
    const sample = extractSample(text);
    if (!sample) return { lang: UNDETERMINED_LANGUAGE, confidence: 0 };
    const sampleText = sample.words.join(' ');
    const eldScores = eld.detect(sampleText).getScores();
    const scale = 1.25 * Math.sqrt(Math.min(Buffer.byteLength(sampleText), 350) / 3);
    const candidates = LANGUAGES.filter(({ script }) => script === sample.script)
      .map(({ code }) => {
        const eldScore = eldScores[ELD_CODES[code] ?? code] ?? 0;
        const wordBonus = code === 'en' && sample.words.every(isCommonEnglishWord) ? 4 : 0;
        return {
          code,
          score: (scale * eldScore) / (1 - eldScore) + (PRIORS[code] ?? 0) + wordBonus,
        };
      })
      .sort((a, b) => b.score - a.score);
    const [best] = candidates;
    const total = candidates.reduce((sum, { score }) => sum + Math.exp(score - best.score), 0);
    return { lang: best.code, confidence: 1 / total };
  };
}
