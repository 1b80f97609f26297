import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import type { ManifestFile } from './modelManifest';

/** A slow connection may take any time, provided that data keeps arriving. */
export const INACTIVITY_TIMEOUT_MS = 30_000;

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

export function computeSha256(bytes: Uint8Array): string {
  return createHash('sha256').update(bytes).digest('hex');
}

async function fetchBody(
  url: string,
  maxByteCount: number,
  onProgress: (fraction: number) => void,
): Promise<Buffer> {
  const controller = new AbortController();
  const abortDownload = (): void => {
    controller.abort(new Error(`No data arrived for ${INACTIVITY_TIMEOUT_MS} ms.`));
  };
  let timer = setTimeout(abortDownload, INACTIVITY_TIMEOUT_MS);
  try {
    const { ok, status, headers, body } = await fetch(url, { signal: controller.signal });
    if (!ok || !body) throw new Error(`The server responded with status ${status}.`);

    // fetch decodes a Content-Encoding, and Content-Length then counts different bytes.
    const contentLength = headers.has('Content-Encoding') ? null : headers.get('Content-Length');
    const expectedByteCount = Number(contentLength ?? maxByteCount);
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    for await (const chunk of body) {
      clearTimeout(timer);
      timer = setTimeout(abortDownload, INACTIVITY_TIMEOUT_MS);
      chunks.push(chunk);
      byteCount += chunk.length;
      if (byteCount > maxByteCount) throw new Error(`The body exceeds ${maxByteCount} bytes.`);
      onProgress(byteCount / expectedByteCount);
    }
    return Buffer.concat(chunks);
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the decompressed, verified contents of `file`. `onProgress` receives 0 to 1. */
export async function downloadFile(
  baseUrl: string,
  file: ManifestFile,
  onProgress: (fraction: number) => void,
): Promise<Buffer> {
  const url = `${baseUrl}/${file.path}`;
  try {
    const body = await fetchBody(url, file.size, onProgress);
    const isCompressed = body.subarray(0, GZIP_SIGNATURE.length).equals(GZIP_SIGNATURE);
    const bytes = isCompressed
      ? await promisify(gunzip)(body, { maxOutputLength: file.size })
      : body;
    const sha256 = computeSha256(bytes);
    if (sha256 !== file.sha256) throw new Error(`SHA-256 is ${sha256}, expected ${file.sha256}.`);
    return bytes;
  } catch (cause) {
    throw new Error(`Cannot download ${url}`, { cause });
  }
}
