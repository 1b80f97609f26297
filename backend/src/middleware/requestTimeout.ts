import { REQUEST_TIMEOUT_MS } from '@mafhoom/common/api';
import type { MiddlewareHandler } from 'hono';
import { timeout } from 'hono/timeout';
import { ApiError, createRequestAbortedError } from '../ApiError';

/** Shorter than the app's timeout, so that the error response reaches the app. */
export const SERVER_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 1000;

export interface AbortSignalEnv {
  Variables: {
    /** Aborts when the request times out or the client disconnects. */
    abortSignal: AbortSignal;
  };
}

/** Hono's `timeout` only sends the response; `abortSignal` also cancels the queued work. */
export function limitRequestDuration(): MiddlewareHandler<AbortSignalEnv> {
  return (context, next) => {
    const controller = new AbortController();
    context.set('abortSignal', controller.signal);
    context.req.raw.signal.addEventListener('abort', () => {
      controller.abort(createRequestAbortedError());
    });
    const enforceTimeout = timeout(SERVER_TIMEOUT_MS, () => {
      const error = new ApiError('timeout', `The request exceeded ${SERVER_TIMEOUT_MS} ms.`);
      controller.abort(error);
      return error;
    });
    return enforceTimeout(context, next);
  };
}
