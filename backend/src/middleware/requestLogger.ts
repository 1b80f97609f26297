import type { MiddlewareHandler } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { convertToApiError } from './errorHandler';

/** Omits the error's message, which may quote the user's text. */
function getStackFrames({ stack = '', message }: Error): string[] {
  return stack.replace(message, '').match(/(?<=^ {4}at ).+/gm) ?? [];
}

function serializeError(error: Error): object {
  const { code, message } = convertToApiError(error);
  return code === 'internal_error'
    ? { code, type: error.name, stackFrames: getStackFrames(error) }
    : { code, message };
}

/**
 * Logs one line per request. It holds no string that the client chooses: the matched route
 * replaces the URL, and headers, bodies and addresses are left out.
 */
export function logRequests(logger: Logger): MiddlewareHandler {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    const { status } = context.res;
    logger[status >= 500 ? 'error' : 'info'](
      {
        requestId: context.get('requestId'),
        method: context.req.method,
        route: routePath(context, -1),
        status,
        durationMs: Math.round(performance.now() - startTime),
        error: context.error && serializeError(context.error),
      },
      'Request completed',
    );
  };
}
