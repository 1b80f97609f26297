import { existsSync } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { LanguagePair } from '@mafhoom/common/languages';
import { ALL_PAIRS } from './modelManifest';

export interface InstalledModel {
  /** `<source>-<target>` */
  name: string;
  pair: LanguagePair;
  weightsPath: string;
  weightsByteCount: number;
  /** One shared vocabulary, or the source and the target vocabulary. */
  vocabularyPaths: string[];
}

/** The name is also that of the model's directory and of its manifest entry. */
export function getModelName({ source, target }: LanguagePair): string {
  return `${source}-${target}`;
}

/** Returns undefined unless `modelsDirectory` holds every file of the model for `pair`. */
export async function findInstalledModel(
  modelsDirectory: string,
  pair: LanguagePair,
): Promise<InstalledModel | undefined> {
  const name = getModelName(pair);
  const directory = join(modelsDirectory, name);
  if (!existsSync(directory)) return undefined;

  // Mozilla's file names start with their role, as in vocab.aren.spm.
  const fileNames = await readdir(directory);
  const paths: Partial<Record<string, string>> = Object.fromEntries(
    fileNames.map((fileName) => [fileName.split('.')[0], join(directory, fileName)]),
  );
  const vocabularyPaths = paths.vocab ? [paths.vocab] : [paths.srcvocab, paths.trgvocab];
  if (!paths.model || !vocabularyPaths.every((path) => path !== undefined)) return undefined;

  const { size } = await stat(paths.model);
  return { name, pair, weightsPath: paths.model, weightsByteCount: size, vocabularyPaths };
}

export async function hasInstalledModel(modelsDirectory: string): Promise<boolean> {
  const models = await Promise.all(
    ALL_PAIRS.map((pair) => findInstalledModel(modelsDirectory, pair)),
  );
  return models.some(Boolean);
}
