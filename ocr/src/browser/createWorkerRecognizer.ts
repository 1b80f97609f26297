import workerBundle from '../../generated/workerBundle.json';
import type { RecognizedPage } from '../types';
import { decodeDataUrl } from './decodeDataUrl';
import type { WorkerRequest, WorkerResponse } from './workerMessages';

export interface WorkerRecognizer {
  /**
   * Rejects with `UndecodableImageError` if `dataUrl` is not an image. The result's size is that of
   * the upright, downscaled image.
   */
  recognizeImage(dataUrl: string): Promise<RecognizedPage>;
  /** Stops the worker and rejects pending calls. A later call starts a new worker. */
  terminate(): void;
}

interface PendingRequest {
  resolve(page: RecognizedPage): void;
  reject(error: Error): void;
}

/** The worker starts with the first image, is kept for later ones, and is replaced if it fails. */
export function createWorkerRecognizer(): WorkerRecognizer {
  const pendingRequests = new Map<number, PendingRequest>();
  let nextRequestId = 0;
  let connection: { worker: Worker; sourceUrl: string } | null = null;

  function takeRequest(requestId: number): PendingRequest | undefined {
    const request = pendingRequests.get(requestId);
    pendingRequests.delete(requestId);
    return request;
  }

  function stopWorker(reason: string): void {
    if (connection) {
      connection.worker.terminate();
      URL.revokeObjectURL(connection.sourceUrl);
      connection = null;
    }
    pendingRequests.forEach(({ reject }) =>
      reject(new Error(`Recognition worker stopped: ${reason}`)),
    );
    pendingRequests.clear();
  }

  function getWorker(): Worker {
    if (connection) return connection.worker;
    // A release WebView cannot start a worker from a file URL.
    const sourceUrl = URL.createObjectURL(
      new Blob([workerBundle.source], { type: 'text/javascript' }),
    );
    const worker = new window.Worker(sourceUrl);
    worker.onerror = ({ message }) => stopWorker(message);
    worker.onmessage = ({ data: response }: MessageEvent<WorkerResponse>) => {
      if ('page' in response) takeRequest(response.requestId)?.resolve(response.page);
      else stopWorker(response.errorMessage);
    };
    connection = { worker, sourceUrl };
    return worker;
  }

  async function sendRequest(requestId: number, dataUrl: string): Promise<void> {
    const request: WorkerRequest = { requestId, image: await decodeDataUrl(dataUrl) };
    // terminate() may have rejected the request during decoding.
    if (pendingRequests.has(requestId))
      getWorker().postMessage(request, [request.image.data.buffer]);
  }

  return {
    recognizeImage: (dataUrl) =>
      new Promise((resolve, reject) => {
        const requestId = nextRequestId++;
        pendingRequests.set(requestId, { resolve, reject });
        sendRequest(requestId, dataUrl).catch((error: Error) =>
          takeRequest(requestId)?.reject(error),
        );
      }),
    terminate: () => stopWorker('terminate() was called'),
  };
}
