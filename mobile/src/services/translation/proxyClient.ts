import {
  detectResponseSchema,
  REQUEST_TIMEOUT_MS,
  translateResponseSchema,
  type DetectResponse,
  type TranslateRequest,
  type TranslateResponse,
} from '@mafhoom/common/api';
import { runWithChildController } from './runWithChildController';

/** Each method rejects on a timeout, a network error, an error status or an abort of `signal`. */
export interface ProxyClient {
  translateText(request: TranslateRequest, signal: AbortSignal): Promise<TranslateResponse>;
  detectLanguage(text: string, signal: AbortSignal): Promise<DetectResponse>;
}

export function createProxyClient(proxyUrl: string): ProxyClient {
  const baseUrl = proxyUrl.replace(/\/$/, '');

  function postJson(path: string, body: object, signal: AbortSignal): Promise<unknown> {
    return runWithChildController(signal, async (controller) => {
      const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
      try {
        const response = await fetch(`${baseUrl}${path}`, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify(body),
          signal: controller.signal,
        });
        if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}`);
        return await response.json();
      } finally {
        clearTimeout(timeout);
      }
    });
  }

  return {
    translateText: async (request, signal) =>
      translateResponseSchema.parse(await postJson('/translate', request, signal)),
    detectLanguage: async (text, signal) =>
      detectResponseSchema.parse(await postJson('/detect', { text }, signal)),
  };
}
