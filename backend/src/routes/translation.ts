import { detectRequestSchema, translateRequestSchema } from '@mafhoom/common/api';
import { Hono } from 'hono';
import { validateJsonBody } from '../middleware/jsonBody';
import type { AbortSignalEnv } from '../middleware/requestTimeout';
import type { Translator } from '../translation/createTranslator';

export function createTranslationRoutes(translator: Translator): Hono<AbortSignalEnv> {
  return new Hono<AbortSignalEnv>()
    .post('/translate', validateJsonBody(translateRequestSchema), async (context) => {
      const request = context.req.valid('json');
      return context.json(await translator.translateText(request, context.get('abortSignal')));
    })
    .post('/detect', validateJsonBody(detectRequestSchema), (context) => {
      return context.json(translator.detectLanguage(context.req.valid('json').text));
    });
}
