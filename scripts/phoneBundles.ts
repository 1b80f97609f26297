import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { runExpo } from './expoCli';

const EXPORT_DIRECTORY = resolve(__dirname, '../mobile/dist');

const PLATFORMS = ['ios', 'android'] as const;
/** Satisfies the release check on the proxy's URL. Nothing connects to it. */
const PLACEHOLDER_PROXY_URL = 'https://proxy.invalid';

export interface PhoneBundle {
  platform: (typeof PLATFORMS)[number];
  bundlePath: string;
  assetPaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Exports the production entry, with source maps. */
export async function exportPhoneBundles(): Promise<PhoneBundle[]> {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  // Metro shares its cache between checkouts, and caches a DOM component's entry with its path.
  await runExpo(
    'mobile',
    ['export', '--clear', '--source-maps', '--output-dir', EXPORT_DIRECTORY, ...bytecodeArgs],
    PLACEHOLDER_PROXY_URL,
  );
  const { fileMetadata }: ExportMetadata = JSON.parse(
    readFileSync(resolve(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  return PLATFORMS.map((platform) => ({
    platform,
    bundlePath: resolve(EXPORT_DIRECTORY, fileMetadata[platform].bundle),
    assetPaths: fileMetadata[platform].assets.map(({ path }) => resolve(EXPORT_DIRECTORY, path)),
  }));
}
