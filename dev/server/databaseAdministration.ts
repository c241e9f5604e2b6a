import { checkConnection } from '@finish-tally/backend/database/checkConnection';
import { createDatabase } from '@finish-tally/backend/database/createDatabase';
import type { Knex } from 'knex';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function administerDatabase(
  databaseUrl: string,
  action: (server: Knex, name: string) => Promise<unknown>,
): Promise<void> {
  const server = createDatabase(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await checkConnection(server, databaseUrl);
    await action(server, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await server.destroy();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, async (server, name) => {
    const matches = await server('pg_database').where({ datname: name }).pluck('datname');
    if (matches.length === 0) await server.raw("create database ?? template template0 encoding 'UTF8'", [name]);
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return administerDatabase(databaseUrl, (server, name) =>
    server.raw('drop database if exists ?? with (force)', [name]),
  );
}
