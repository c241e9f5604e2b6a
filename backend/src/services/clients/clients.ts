import { randomUUID } from 'node:crypto';
import type { Client, ClientInput, ClientPatch } from '@finish-tally/core/schemas/client';
import type { Knex } from 'knex';
import { NotFoundError } from '../../errors';
import type { Actor } from '../auth/Actor';

const CLIENT_COLUMNS = ['id', 'name', 'email', 'phone', 'address'] as const;

export function listClients(database: Knex, { companyId }: Actor): Promise<Client[]> {
  return database('clients')
    .where({ companyId })
    .orderByRaw('lower(name)')
    .select(...CLIENT_COLUMNS);
}

export async function getClient(database: Knex, companyId: string, id: string): Promise<Client> {
  const client = await database('clients')
    .where({ companyId, id })
    .first(...CLIENT_COLUMNS);
  if (!client) throw new NotFoundError('Client', id);
  return client;
}

export async function createClient(database: Knex, { companyId }: Actor, input: ClientInput): Promise<Client> {
  const { id = randomUUID() } = input;
  await database('clients')
    .insert({ ...input, id, companyId })
    .onConflict()
    .ignore();
  return getClient(database, companyId, id);
}

/** Gives a client without an email the address that a document was sent to, so that it is typed only once. */
export async function fillMissingClientEmail(database: Knex, clientId: string, email: string): Promise<void> {
  await database('clients').where({ id: clientId, email: null }).update({ email });
}

export async function updateClient(
  database: Knex,
  { companyId }: Actor,
  id: string,
  patch: ClientPatch,
): Promise<Client> {
  // `id` keeps the statement valid when `patch` is empty.
  await database('clients')
    .where({ companyId, id })
    .update({ ...patch, id });
  return getClient(database, companyId, id);
}
