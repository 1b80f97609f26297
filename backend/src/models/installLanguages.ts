import { isLanguageCode, LANGUAGES } from '@mafhoom/common/languages';
import { createBergamotEngine } from '../engine/createBergamotEngine';
import type { Settings } from '../settings';
import { installModel, type InstallOptions, type InstallProgress } from './installModel';
import { getModelName } from './modelFiles';
import { getLanguagePairs } from './modelManifest';

export interface InstallLanguagesOptions
  extends Omit<InstallOptions, 'onProgress'>, Pick<Settings, 'maxLengthFactor'> {
  printLine: (line: string) => void;
}

const SAMPLE_SENTENCE = 'Where is the airport?';
const PROGRESS_STEP_PERCENT = 25;

/** Returns an `onProgress` callback that prints a line for each quarter of a model. */
export function createProgressPrinter(
  printLine: (line: string) => void,
): (progress: InstallProgress) => void {
  const lastLineByModel = new Map<string, string>();
  return ({ modelName, completedByteCount, totalByteCount }) => {
    const percent = (100 * completedByteCount) / totalByteCount;
    const roundedPercent = Math.floor(percent / PROGRESS_STEP_PERCENT) * PROGRESS_STEP_PERCENT;
    const line = `${modelName}: ${roundedPercent}% of ${(totalByteCount / 1e6).toFixed(1)} MB`;
    if (line !== lastLineByModel.get(modelName)) printLine(line);
    lastLineByModel.set(modelName, line);
  };
}

/** Translates SAMPLE_SENTENCE into each of `languages` and back, which runs both models. */
async function verifyModels(languages: string[], options: InstallLanguagesOptions): Promise<void> {
  const engine = await createBergamotEngine({ ...options, workerCount: 1 });
  const { signal } = new AbortController();
  try {
    for (const language of languages) {
      let sentence = SAMPLE_SENTENCE;
      for (const pair of getLanguagePairs(language)) {
        const [translation] = await engine.translateSentences([sentence], pair, signal);
        if (!translation) throw new Error(`The ${getModelName(pair)} model returned no text.`);
        options.printLine(`${getModelName(pair)}: ${sentence} -> ${translation}`);
        sentence = translation;
      }
    }
  } finally {
    await engine.close();
  }
}

/** Installs both models of each of `languages`, or of every language if it is empty. */
export async function installLanguages(
  languages: string[],
  options: InstallLanguagesOptions,
): Promise<void> {
  const allLanguages = LANGUAGES.map(({ code }) => code).sort();
  const unknownLanguage = languages.find((code) => !isLanguageCode(code));
  if (unknownLanguage !== undefined) {
    throw new Error(`Unknown language "${unknownLanguage}". Use: ${allLanguages.join(' ')}`);
  }

  const onProgress = createProgressPrinter(options.printLine);
  const newLanguages = new Set<string>();
  for (const language of languages.length > 0 ? languages : allLanguages) {
    for (const pair of getLanguagePairs(language)) {
      const isNew = await installModel(pair, { ...options, onProgress });
      if (isNew) newLanguages.add(language);
      options.printLine(`${getModelName(pair)}: ${isNew ? 'installed' : 'already installed'}`);
    }
  }
  await verifyModels([...newLanguages], options);
}
