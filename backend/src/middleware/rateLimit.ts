import { isIP, isIPv6 } from 'node:net';
import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import { rateLimiter } from 'hono-rate-limiter';
import { convertIPv6ToBinary } from 'hono/utils/ipaddr';
import { ApiError } from '../ApiError';
import type { Settings } from '../settings';

export type RateLimitSettings = Pick<Settings, 'rateLimitPerMinute' | 'trustedProxyCount'>;

const WINDOW_MS = 60_000;
const IPV4_MAPPED_PREFIX = /^::ffff:/i;
const IPV6_INTERFACE_BIT_COUNT = 64n;

/** Each trusted proxy appends one address. The client controls the entries before those. */
function getClientAddress(context: Context, trustedProxyCount: number): string {
  const entries = context.req.header('X-Forwarded-For')?.split(',') ?? [];
  const forwardedAddress = entries[entries.length - trustedProxyCount]?.trim() ?? '';
  return isIP(forwardedAddress) ? forwardedAddress : (getConnInfo(context).remote.address ?? '');
}

/** An IPv6 subscriber controls a whole /64 prefix, so the prefix identifies the client. */
function getClientKey(address: string): string {
  const unmappedAddress = address.replace(IPV4_MAPPED_PREFIX, '');
  if (!isIPv6(unmappedAddress)) return unmappedAddress;
  const [addressWithoutZone] = unmappedAddress.split('%');
  return String(convertIPv6ToBinary(addressWithoutZone) >> IPV6_INTERFACE_BIT_COUNT);
}

export function limitRequestRate(settings: RateLimitSettings): MiddlewareHandler {
  const { rateLimitPerMinute, trustedProxyCount } = settings;
  return rateLimiter({
    windowMs: WINDOW_MS,
    limit: rateLimitPerMinute,
    keyGenerator: (context) => getClientKey(getClientAddress(context, trustedProxyCount)),
    handler: () => {
      throw new ApiError('rate_limited', `The limit is ${rateLimitPerMinute} requests per minute.`);
    },
  });
}
