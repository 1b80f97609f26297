import { HTTPException } from 'hono/http-exception';

const STATUS_BY_ERROR_CODE = {
  malformed_json: 400,
  invalid_request: 400,
  unsupported_language: 400,
  request_aborted: 400,
  not_found: 404,
  method_not_allowed: 405,
  text_too_long: 413,
  body_too_large: 413,
  unsupported_media_type: 415,
  text_too_complex: 422,
  rate_limited: 429,
  internal_error: 500,
  model_load_failed: 500,
  worker_failed: 500,
  model_not_installed: 501,
  queue_full: 503,
  timeout: 504,
} as const;

export type ApiErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** `message` is sent to the client and logged, so it must not quote the request. */
export class ApiError extends HTTPException {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(STATUS_BY_ERROR_CODE[code], { message });
  }
}

export function createRequestAbortedError(): ApiError {
  return new ApiError('request_aborted', 'The client closed the connection.');
}
