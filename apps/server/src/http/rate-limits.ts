import { hash } from 'node:crypto';

import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import { MINUTE_MS } from '@recycling/core/time/periods';

import { ApiError } from '../platform/errors';
import type { Platform } from '../platform/platform';
import { sharedRateStore } from '../platform/rate-store';
import type { Api } from './api';

const DEFAULT_PER_MINUTE = 600;

export function rateLimited(waitMs: number): ApiError {
  return new ApiError(429, {
    code: 'rate_limited',
    message: `Too many requests. Try again in ${Math.ceil(waitMs / 1000)} s.`,
  });
}

/** Each route is limited for each account, or for each network address among guests. */
export async function limitRates(
  api: Api,
  { settings, database }: Platform
): Promise<void> {
  await api.register(rateLimit, {
    timeWindow: MINUTE_MS,
    max: ({ routeOptions }) =>
      Math.ceil(
        (routeOptions.config.perMinute ?? DEFAULT_PER_MINUTE) *
          settings.RATE_LIMIT_FACTOR
      ),
    // Hashed, because the shared store must not name a user or an address.
    keyGenerator: ({ viewer, ip, method, routeOptions }) =>
      hash(
        'sha1',
        `${viewer?.id ?? normalizeIP(ip)} ${method} ${routeOptions.url}`,
        'base64url'
      ),
    errorResponseBuilder: (_request, { ttl }) => rateLimited(ttl),
    // The embedded database has one process, whose memory is as good.
    ...(database.engine === 'postgres'
      ? { store: sharedRateStore(database.db), skipOnError: true }
      : { cache: 100_000 }),
  });
}
