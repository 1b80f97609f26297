import {
  AUTO_DETECT,
  detectRequestSchema,
  translateRequestSchema,
  type DetectResponse,
  type TranslateRequest,
} from '@mafhoom/common/api';
import { http, HttpResponse, type HttpHandler, type JsonBodyType } from 'msw';
import { createStubTranslation } from './stubEngine';

export const STUB_PROXY_URL = 'http://127.0.0.1:8789';

/** msw handlers that answer both proxy routes and record what they receive. */
export class StubProxy {
  mode: 'normal' | 'server-error' | 'low-confidence' = 'normal';
  delayMs = 0;
  /** Results to return instead of "[target] text", by source text. */
  readonly translations = new Map<string, string>();
  readonly translateRequests: TranslateRequest[] = [];
  readonly detectedTexts: string[] = [];
  readonly signals: AbortSignal[] = [];

  readonly handlers: HttpHandler[] = [
    http.post(`${STUB_PROXY_URL}/translate`, async ({ request }) => {
      const body = translateRequestSchema.strict().parse(await request.json());
      this.translateRequests.push(body);
      const { lang, confidence } =
        body.source === AUTO_DETECT
          ? this.detectLanguage(body.text)
          : { lang: body.source, confidence: 1 };
      const text =
        this.translations.get(body.text) ?? createStubTranslation(body.text, body.target);
      return this.sendResponse(request, { text, detectedLang: lang, confidence });
    }),

    http.post(`${STUB_PROXY_URL}/detect`, async ({ request }) => {
      const { text } = detectRequestSchema.strict().parse(await request.json());
      this.detectedTexts.push(text);
      return this.sendResponse(request, this.detectLanguage(text));
    }),
  ];

  private detectLanguage(text: string): DetectResponse {
    return {
      lang: /[\u0600-\u06FF]/.test(text) ? 'ar' : 'en',
      confidence: this.mode === 'low-confidence' ? 0.3 : 0.99,
    };
  }

  private async sendResponse(request: Request, body: JsonBodyType): Promise<Response> {
    this.signals.push(request.signal);
    const response =
      this.mode === 'server-error'
        ? new HttpResponse(null, { status: 500 })
        : HttpResponse.json(body);
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    return response;
  }
}
