import { zValidator } from '@hono/zod-validator';
import type { Env, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { every } from 'hono/combine';
import type { z } from 'zod';
import { ApiError, type ApiErrorCode } from '../ApiError';
import { formatIssues } from '../formatIssues';

/** Fits the longest text with every code unit written as a 6-byte `\uXXXX` escape. */
export const MAX_BODY_BYTES = 64 * 1024;

const JSON_CONTENT_TYPE = /^application\/json\s*(;|$)/i;

const requireJsonContentType: MiddlewareHandler = (context, next) => {
  if (!JSON_CONTENT_TYPE.test(context.req.header('Content-Type') ?? '')) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be application/json.');
  }
  return next();
};

const limitBodySize = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ApiError('body_too_large', `The request body exceeds ${MAX_BODY_BYTES} bytes.`);
  },
});

/** The request schemas name a specific error code in the `params` of a refinement. */
function getErrorCode(issue: z.core.$ZodIssue): ApiErrorCode {
  return (issue.code === 'custom' && issue.params?.errorCode) || 'invalid_request';
}

/** Checks the media type, the size and `schema`. The handler reads `req.valid('json')`. */
export function validateJsonBody<Body extends object>(
  schema: z.ZodType<Body>,
): MiddlewareHandler<Env, string, { out: { json: Body } }> {
  const validateSchema = zValidator('json', schema, (result) => {
    if (result.success) return;
    const { issues } = result.error;
    throw new ApiError(getErrorCode(issues[0]), formatIssues(issues));
  });
  return every(requireJsonContentType, limitBodySize, validateSchema);
}
