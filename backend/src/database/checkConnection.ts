import type { Knex } from 'knex';
import { SettingsError } from '../settings';

/** Throws a SettingsError that names DATABASE_URL when PostgreSQL is unreachable or refuses the login. */
export async function checkConnection(database: Knex, databaseUrl: string): Promise<void> {
  try {
    await database.raw('select 1');
  } catch (error) {
    const reason = error instanceof Error && error.message ? error.message : 'connection refused';
    throw new SettingsError(
      `Cannot use PostgreSQL at ${new URL(databaseUrl).host}: ${reason}.\n` +
        'Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.',
    );
  }
}
