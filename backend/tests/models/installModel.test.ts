import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { computeSha256, INACTIVITY_TIMEOUT_MS } from '../../src/models/downloadFile';
import { installModel, type InstallProgress } from '../../src/models/installModel';
import { copyFixtureModel, FIXTURE_MODELS_DIRECTORY, registerCleanup } from '../support/fixtures';
import { startModelServer, type SendFile } from './startModelServer';

const PAIR = { source: 'ar', target: 'en' };

function hashModelFiles(modelsDirectory: string): string[][] {
  const directory = join(modelsDirectory, 'ar-en');
  return readdirSync(directory).map((fileName) => [
    fileName,
    computeSha256(readFileSync(join(directory, fileName))),
  ]);
}

const EXPECTED_HASHES = hashModelFiles(FIXTURE_MODELS_DIRECTORY);

describe.each<[string, SendFile]>([
  ['as a gzip file', (response, bytes) => response.end(bytes)],
  [
    'with Content-Encoding: gzip',
    (response, bytes) => response.setHeader('Content-Encoding', 'gzip').end(bytes),
  ],
])('a model served %s', (_, sendFile) => {
  it('is installed decompressed', async () => {
    const { options } = await startModelServer({ sendFile });

    await installModel(PAIR, options);

    expect(hashModelFiles(options.modelsDirectory)).toEqual(EXPECTED_HASHES);
  });

  it('reports progress that increases to the total', async () => {
    const { options } = await startModelServer({ sendFile });
    const fractions: number[] = [];
    const onProgress = ({ completedByteCount, totalByteCount }: InstallProgress) =>
      fractions.push(completedByteCount / totalByteCount);

    await installModel(PAIR, { ...options, onProgress });

    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('installModel', () => {
  it('skips an intact model', async () => {
    const { options, requestedPaths } = await startModelServer();
    copyFixtureModel('ar-en', options.modelsDirectory);

    expect(await installModel(PAIR, options)).toBe(false);
    expect(requestedPaths).toEqual([]);
  });

  it('replaces only the corrupt file of a model', async () => {
    const { options, requestedPaths } = await startModelServer();
    copyFixtureModel('ar-en', options.modelsDirectory);
    writeFileSync(join(options.modelsDirectory, 'ar-en/vocab.aren.spm'), 'corrupt');

    await installModel(PAIR, options);

    expect(requestedPaths).toEqual(['/ar-en/vocab.aren.spm.gz']);
    expect(hashModelFiles(options.modelsDirectory)).toEqual(EXPECTED_HASHES);
  });

  it('leaves an intact model after two concurrent calls', async () => {
    const { options } = await startModelServer();

    await Promise.all([installModel(PAIR, options), installModel(PAIR, options)]);

    expect(hashModelFiles(options.modelsDirectory)).toEqual(EXPECTED_HASHES);
  });

  it('rejects a pair that the manifest lacks', async () => {
    const { options } = await startModelServer();

    const result = installModel({ source: 'ar', target: 'fr' }, options);

    await expect(result).rejects.toThrow('The manifest has no ar-fr model.');
  });
});

describe('a failed download', () => {
  it.each<[string, string, SendFile]>([
    ['an error status', 'status 503', (response) => response.writeHead(503).end()],
    ['other contents', 'SHA-256', (response) => response.end(gzipSync('other'))],
    ['a truncated file', 'end of file', (response, bytes) => response.end(bytes.subarray(0, 99))],
    ['an oversized body', 'exceeds', (response) => response.end(Buffer.alloc(1e6))],
    ['oversized contents', 'larger than', (response) => response.end(gzipSync(Buffer.alloc(1e6)))],
  ])('names the URL and the reason for %s', async (_, reason, sendFile) => {
    const { options } = await startModelServer({ sendFile });

    await expect(installModel(PAIR, options)).rejects.toMatchObject({
      message: expect.stringContaining(`${options.modelsBaseUrl}/ar-en/model.aren`),
      cause: { message: expect.stringContaining(reason) },
    });
  });

  it('writes nothing when only the last file fails', async () => {
    const { options } = await startModelServer({
      sendFile: (response, bytes, path) =>
        path.includes('vocab') ? response.destroy() : response.end(bytes),
    });

    await expect(installModel(PAIR, options)).rejects.toThrow('vocab.aren.spm');

    expect(readdirSync(options.modelsDirectory)).toEqual([]);
  });

  it('ends when the server stops sending data', async () => {
    const { options } = await startModelServer({
      sendFile: () => jest.advanceTimersByTime(INACTIVITY_TIMEOUT_MS),
    });
    jest.useFakeTimers();
    registerCleanup(() => jest.useRealTimers());

    await expect(installModel(PAIR, options)).rejects.toMatchObject({
      cause: { message: expect.stringContaining('No data arrived') },
    });
  });
});
