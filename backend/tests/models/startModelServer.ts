import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { computeSha256 } from '../../src/models/downloadFile';
import type { ModelManifest } from '../../src/models/modelManifest';
import {
  createModelsDirectory,
  FIXTURE_MODELS_DIRECTORY,
  registerCleanup,
} from '../support/fixtures';

export type SendFile = (response: ServerResponse, gzipBytes: Buffer, path: string) => void;

interface ModelServerOptions {
  sendFile?: SendFile;
  sourceDirectory?: string;
}

/** Serves the Arabic fixture models on loopback. `options` installs them in a new directory. */
export async function startModelServer({
  sendFile = (response, gzipBytes) => response.end(gzipBytes),
  sourceDirectory = FIXTURE_MODELS_DIRECTORY,
}: ModelServerOptions = {}) {
  const readSourceFile = (path: string) =>
    readFileSync(join(sourceDirectory, path.replace(/\.gz$/, '')));
  const manifest: ModelManifest = {};
  for (const modelName of ['ar-en', 'en-ar']) {
    manifest[modelName] = readdirSync(join(sourceDirectory, modelName)).map((fileName) => {
      const path = `${modelName}/${fileName}.gz`;
      const bytes = readSourceFile(path);
      return { path, size: bytes.length, sha256: computeSha256(bytes) };
    });
  }

  const requestedPaths: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    requestedPaths.push(url);
    const file = Object.values(manifest)
      .flat()
      .find((entry) => `/${entry?.path}` === url);
    if (file) sendFile(response, gzipSync(readSourceFile(file.path)), file.path);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  registerCleanup(() => server.close().closeAllConnections());

  const modelsBaseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const options = { manifest, modelsBaseUrl, modelsDirectory: createModelsDirectory() };
  return { options, requestedPaths };
}
