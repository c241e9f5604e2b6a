import { hash } from 'node:crypto';
import type { Request } from 'express';
import type { Knex } from 'knex';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors';

// A whole crew can share one address, so the limits for an address are far above those for an account.
const RATE_LIMITS = {
  signUpByAddress: { points: 60, duration: 60 * 60 },
  signInByAddress: { points: 300, duration: 15 * 60 },
  signInByEmailAndAddress: { points: 10, duration: 15 * 60 },
  signInByEmail: { points: 100, duration: 60 * 60 },
  publicDocumentByAddress: { points: 300, duration: 15 * 60 },
};
type RateLimitName = keyof typeof RATE_LIMITS;

/** The counters are rows, so a limit holds across server processes. */
function createLimiter(database: Knex, name: RateLimitName): RateLimiterPostgres {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[name],
    keyPrefix: name,
    storeClient: database,
    storeType: 'knex',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** Counts one attempt for `key`, and throws a 429 error past the limit. */
export async function consumeRateLimit(database: Knex, name: RateLimitName, key = ''): Promise<void> {
  try {
    await createLimiter(database, name).consume(hash('sha256', key));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(429, 'rate_limited', `Rate limit ${name} is exceeded`, { retryAfterSeconds });
  }
}

/** Runs `checkPassword` within the sign-in limits. A success clears the counters of `email`. */
export async function limitPasswordAttempts<Result>(
  database: Knex,
  request: Request,
  email: string,
  checkPassword: () => Promise<Result>,
): Promise<Result> {
  const emailAndAddress = `${email} ${request.ip}`;
  await consumeRateLimit(database, 'signInByAddress', request.ip);
  await consumeRateLimit(database, 'signInByEmailAndAddress', emailAndAddress);
  await consumeRateLimit(database, 'signInByEmail', email);

  const result = await checkPassword();
  await createLimiter(database, 'signInByEmailAndAddress').delete(hash('sha256', emailAndAddress));
  await createLimiter(database, 'signInByEmail').delete(hash('sha256', email));
  return result;
}
