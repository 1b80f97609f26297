import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ApiError, createRequestAbortedError } from '../ApiError';
import {
  ModelLoadError,
  ModelNotInstalledError,
  QueueFullError,
  WorkerFailedError,
} from '../engine/errors';
import { TextTooComplexError } from '../translation/errors';

const QUEUE_RETRY_AFTER_SECONDS = 5;

/** Errors whose messages never quote the request. */
const KNOWN_ERRORS = [
  { errorClass: TextTooComplexError, code: 'text_too_complex' },
  { errorClass: ModelNotInstalledError, code: 'model_not_installed' },
  { errorClass: ModelLoadError, code: 'model_load_failed' },
  { errorClass: WorkerFailedError, code: 'worker_failed' },
  { errorClass: QueueFullError, code: 'queue_full' },
] as const;

export function convertToApiError(error: Error): ApiError {
  if (error instanceof ApiError) return error;
  // Hono's validator is the only other source of an HTTPException.
  if (error instanceof HTTPException) {
    return new ApiError('malformed_json', 'The request body is not valid JSON.');
  }
  // Node's request stream fails with this code when the client disconnects during the upload.
  if ('code' in error && error.code === 'ECONNRESET') return createRequestAbortedError();
  const knownError = KNOWN_ERRORS.find(({ errorClass }) => error instanceof errorClass);
  return knownError
    ? new ApiError(knownError.code, error.message)
    : new ApiError('internal_error', 'An unexpected error occurred.');
}

export function handleError(error: Error, context: Context): Response {
  const { code, message, status } = convertToApiError(error);
  if (code === 'queue_full') context.header('Retry-After', String(QUEUE_RETRY_AFTER_SECONDS));
  return context.json({ error: { code, message } }, status);
}
