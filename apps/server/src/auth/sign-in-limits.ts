import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/database.ts';
import { HttpError } from '../http-error.ts';

const HOUR_SECONDS = 3600;
const DAY_SECONDS = 24 * HOUR_SECONDS;

export interface RateLimit {
  /** Throws a 429 with `Retry-After` when `key` has no points left. */
  consumePoint(key: string): Promise<void>;
  refundPoint(key: string): Promise<void>;
}

function createRateLimit({ pool }: Database, name: string, points: number, durationSeconds: number): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points,
    duration: durationSeconds,
  });
  return {
    async consumePoint(key) {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new HttpError(429, `rate limit ${name} exceeded: ${points} per ${durationSeconds} s`, {
          'Retry-After': String(Math.max(1, Math.ceil(rejection.msBeforeNext / 1000))),
        });
      }
    },
    async refundPoint(key) {
      await limiter.reward(key);
    },
  };
}

export function createSignInLimits(
  database: Database,
): Record<'codesPerEmail' | 'codesPerIp' | 'failuresPerEmail' | 'requestsPerIp', RateLimit> {
  return {
    codesPerEmail: createRateLimit(database, 'codes_per_email', 10, HOUR_SECONDS),
    codesPerIp: createRateLimit(database, 'codes_per_ip', 100, HOUR_SECONDS),
    failuresPerEmail: createRateLimit(database, 'failures_per_email', 10, DAY_SECONDS),
    requestsPerIp: createRateLimit(database, 'auth_requests_per_ip', 1000, 60),
  };
}
