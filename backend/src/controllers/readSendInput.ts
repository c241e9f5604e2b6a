import { sendInputSchema, type SendInput } from '@finish-tally/core/schemas/signature';
import type { Request } from 'express';
import type { Knex } from 'knex';
import { getActor } from '../middleware/authentication';
import { consumeRateLimit } from '../middleware/rateLimits';
import { readOptionalBody } from './readOptionalBody';

/** Anyone can sign up and name any recipient, so each email counts toward the company's rate limit. */
export async function readSendInput(database: Knex, request: Request): Promise<SendInput> {
  const input = sendInputSchema.parse(readOptionalBody(request));
  if (input.email) await consumeRateLimit(database, 'documentMailByCompany', getActor(request).companyId);
  return input;
}
