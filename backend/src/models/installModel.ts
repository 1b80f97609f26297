import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import type { LanguagePair } from '@mafhoom/common/languages';
import { computeSha256, downloadFile } from './downloadFile';
import { getModelName } from './modelFiles';
import { MODEL_MANIFEST, type ManifestFile, type ModelManifest } from './modelManifest';

/** Counts are of decompressed bytes. */
export interface InstallProgress {
  modelName: string;
  completedByteCount: number;
  totalByteCount: number;
}

export interface InstallOptions {
  modelsDirectory: string;
  modelsBaseUrl: string;
  manifest?: ModelManifest;
  onProgress?: (progress: InstallProgress) => void;
}

async function isFileIntact(path: string, sha256: string): Promise<boolean> {
  return existsSync(path) && computeSha256(await readFile(path)) === sha256;
}

async function writeFileAtomically(path: string, bytes: Buffer): Promise<void> {
  const temporaryPath = join(dirname(path), `.${randomUUID()}.partial`);
  try {
    await writeFile(temporaryPath, bytes, { flush: true });
    await rename(temporaryPath, path);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/**
 * Downloads the files of the model for `pair` that are missing or differ from the manifest.
 * Writes nothing until all of them are verified. Returns false if the model was already intact.
 */
export async function installModel(pair: LanguagePair, options: InstallOptions): Promise<boolean> {
  const { modelsDirectory, modelsBaseUrl, manifest = MODEL_MANIFEST, onProgress } = options;
  const modelName = getModelName(pair);
  const files = manifest[modelName];
  if (!files) throw new Error(`The manifest has no ${modelName} model.`);

  const directory = join(modelsDirectory, modelName);
  const getOutputPath = (file: ManifestFile): string => join(directory, basename(file.path, '.gz'));
  const missingFiles: ManifestFile[] = [];
  for (const file of files) {
    if (!(await isFileIntact(getOutputPath(file), file.sha256))) missingFiles.push(file);
  }
  if (missingFiles.length === 0) return false;

  const totalByteCount = missingFiles.reduce((sum, { size }) => sum + size, 0);
  const bytesByPath = new Map<string, Buffer>();
  let verifiedByteCount = 0;
  for (const file of missingFiles) {
    const bytes = await downloadFile(modelsBaseUrl, file, (fraction) => {
      const completedByteCount = verifiedByteCount + Math.round(fraction * file.size);
      onProgress?.({ modelName, completedByteCount, totalByteCount });
    });
    bytesByPath.set(getOutputPath(file), bytes);
    verifiedByteCount += file.size;
  }

  await mkdir(directory, { recursive: true });
  for (const [path, bytes] of bytesByPath) await writeFileAtomically(path, bytes);
  return true;
}
