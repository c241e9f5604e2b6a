import type pg from 'pg';

type ConnectionConfig = Pick<
  pg.ClientConfig,
  'connectionString' | 'connectionTimeoutMillis' | 'keepAlive' | 'keepAliveInitialDelayMillis'
>;

/** By default pg waits forever for a host that has stopped answering, both to connect and once connected. */
export function getConnectionConfig(databaseUrl: string): ConnectionConfig {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
  };
}
