import type { MiddlewareHandler } from 'hono';

/** The URL cache of iOS would otherwise keep translations on disk after the user erases them. */
export function preventCaching(): MiddlewareHandler {
  return async (context, next) => {
    await next();
    context.header('Cache-Control', 'no-store');
  };
}
