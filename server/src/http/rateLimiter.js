import {lt} from 'drizzle-orm';
import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';

import {TooManyRequestsError} from './errors.js';
import {rateLimits} from '../db/schema/infrastructure.js';

/** Each rule allows `points` requests in `duration` seconds. */
export const DEFAULT_RATE_LIMIT_RULES = {
  codeRequestsPerIdentifier: {points: 5, duration: 900},
  codeRequestsPerIp: {points: 30, duration: 3600},
  codeAttemptsPerIp: {points: 100, duration: 3600},
  writesPerUser: {points: 120, duration: 60},
  uploadsPerUser: {points: 200, duration: 3600},
  socketEventsPerUser: {points: 240, duration: 60},
};

export function createRateLimiter(db, rules = DEFAULT_RATE_LIMIT_RULES) {
  const limiterByRule = new Map(
    Object.entries(rules).map(([ruleName, rule]) => [
      ruleName,
      new RateLimiterPostgres({
        ...rule,
        keyPrefix: ruleName,
        storeClient: db.$client,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    ]),
  );

  return {
    /** Counts one request for `key`, and throws a 429 over the rule's limit. */
    async consumePoint(ruleName, key) {
      try {
        await limiterByRule.get(ruleName).consume(key);
      } catch (rejection) {
        throw rejection instanceof RateLimiterRes
          ? new TooManyRequestsError('rate_limited', rejection.msBeforeNext)
          : rejection;
      }
    },
  };
}

export async function deleteExpiredRateLimits({db}) {
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
