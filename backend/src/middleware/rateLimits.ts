import { hash } from 'node:crypto';
import { isIPv6 } from 'node:net';
import type { Request, RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import type { Knex } from 'knex';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors';
import { getActor } from './authentication';

// A whole crew can share one address, so the limits for an address are far above those for an account.
const RATE_LIMITS = {
  signUpByAddress: { points: 60, duration: 60 * 60 },
  signInByAddress: { points: 300, duration: 15 * 60 },
  signInByEmailAndAddress: { points: 10, duration: 15 * 60 },
  signInByEmail: { points: 100, duration: 60 * 60 },
  passwordResetByAddress: { points: 60, duration: 60 * 60 },
  passwordResetByEmail: { points: 5, duration: 60 * 60 },
  accountMailByUser: { points: 20, duration: 60 * 60 },
  documentMailByCompany: { points: 100, duration: 60 * 60 },
  imageUploadByUser: { points: 300, duration: 15 * 60 },
  reportByUser: { points: 300, duration: 15 * 60 },
  archiveByCompany: { points: 10, duration: 60 * 60 },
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

/** An IPv6 subscriber controls a whole /64 network, so all of its addresses share one counter. */
function normalizeKey(key = ''): string {
  if (!isIPv6(key)) return key;
  const address = ipaddr.IPv6.parse(key);
  return address.isIPv4MappedAddress() ? address.toIPv4Address().toString() : address.parts.slice(0, 4).join(':');
}

/** Counts one attempt for `key`, which may be a client address, and throws a 429 error past the limit. */
export async function consumeRateLimit(database: Knex, name: RateLimitName, key = ''): Promise<void> {
  try {
    await createLimiter(database, name).consume(hash('sha256', normalizeKey(key)));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError(429, 'rate_limited', `Rate limit ${name} is exceeded`, { retryAfterSeconds });
  }
}

export function limitUserRequests(database: Knex, name: RateLimitName): RequestHandler {
  return async (request, _response, next) => {
    await consumeRateLimit(database, name, getActor(request).userId);
    next();
  };
}

function getEmailAndAddressKey(request: Request, email: string): string {
  return `${email} ${normalizeKey(request.ip)}`;
}

export async function clearPasswordAttempts(database: Knex, request: Request, email: string): Promise<void> {
  const emailAndAddress = getEmailAndAddressKey(request, email);
  await createLimiter(database, 'signInByEmailAndAddress').delete(hash('sha256', emailAndAddress));
  await createLimiter(database, 'signInByEmail').delete(hash('sha256', email));
}

/** Runs `checkPassword` within the sign-in limits. A success clears the counters of `email`. */
export async function limitPasswordAttempts<Result>(
  database: Knex,
  request: Request,
  email: string,
  checkPassword: () => Promise<Result>,
): Promise<Result> {
  // The narrowest limit comes first, so that one locked-out user cannot use up the attempts of their whole crew.
  await consumeRateLimit(database, 'signInByEmailAndAddress', getEmailAndAddressKey(request, email));
  await consumeRateLimit(database, 'signInByAddress', request.ip);
  await consumeRateLimit(database, 'signInByEmail', email);

  const result = await checkPassword();
  await clearPasswordAttempts(database, request, email);
  return result;
}
