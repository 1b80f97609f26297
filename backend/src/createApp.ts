import { Hono, type MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import { methodNotAllowed } from 'hono/method-not-allowed';
import { requestId } from 'hono/request-id';
import { secureHeaders } from 'hono/secure-headers';
import type { Logger } from 'pino';
import { ApiError } from './ApiError';
import type { TranslationEngine } from './engine/TranslationEngine';
import { preventCaching } from './middleware/cacheControl';
import { handleError } from './middleware/errorHandler';
import { limitRequestRate, type RateLimitSettings } from './middleware/rateLimit';
import { logRequests } from './middleware/requestLogger';
import { limitRequestDuration } from './middleware/requestTimeout';
import { createHealthRoutes } from './routes/health';
import { createTranslationRoutes } from './routes/translation';
import { createTranslator } from './translation/createTranslator';

export interface AppOptions {
  engine: TranslationEngine;
  settings: RateLimitSettings;
  logger: Logger;
  /** Runs before the app's own middleware. */
  middleware?: MiddlewareHandler[];
}

export async function createApp(options: AppOptions): Promise<Hono> {
  const { engine, settings, logger, middleware = [] } = options;
  const translator = await createTranslator(engine);
  const app = new Hono();

  for (const handler of middleware) app.use(handler);
  // The ID is logged, so a limitLength of 0 discards one that the client supplies.
  app.use(requestId({ limitLength: 0 }));
  app.use(secureHeaders());
  app.use(preventCaching());
  app.use(logRequests(logger));
  app.use(except('/health', limitRequestRate(settings)));
  app.use(limitRequestDuration());
  app.use(
    methodNotAllowed({
      app,
      onMethodNotAllowed: (context, methods) => {
        context.header('Allow', methods.join(', '));
        throw new ApiError('method_not_allowed', `The method must be ${methods.join(' or ')}.`);
      },
    }),
  );

  app.route('/', createHealthRoutes());
  app.route('/', createTranslationRoutes(translator));

  app.notFound((context) => handleError(new ApiError('not_found', 'No such route.'), context));
  app.onError(handleError);
  return app;
}
