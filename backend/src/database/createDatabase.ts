import { camelCase, memoize } from 'es-toolkit';
import knex, { type Knex } from 'knex';
import pg from 'pg';
import { getConnectionConfig } from './getConnectionConfig';

const { builtins } = pg.types;
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(builtins.DATE, (text) => text);
typeParsers.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
// Every amount and sum stays far below Number.MAX_SAFE_INTEGER.
typeParsers.setTypeParser(builtins.INT8, Number);
typeParsers.setTypeParser(builtins.NUMERIC, Number);

const toPropertyName = memoize(camelCase);
const toSqlName = memoize((name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));

function convertRowKeys(row: unknown): unknown {
  if (typeof row !== 'object' || row === null) return row;
  const convertedRow: Record<string, unknown> = {};
  for (const columnName in row) convertedRow[toPropertyName(columnName)] = Reflect.get(row, columnName);
  return convertedRow;
}

/**
 * Code names tables and columns in camelCase, and SQL (including `raw` fragments) in snake_case.
 * Rows hold dates as `YYYY-MM-DD` and instants as UTC ISO strings, whatever the zone of the process or database.
 * A frequent query with constant SQL and explicit columns sets `.options({ name })`, which makes pg prepare it.
 */
export function createDatabase(databaseUrl: string): Knex {
  return knex({
    client: 'pg',
    connection: {
      ...getConnectionConfig(databaseUrl),
      types: { getTypeParser: (oid: number) => typeParsers.getTypeParser(oid) },
    },
    pool: { min: 0, max: 10 },
    acquireConnectionTimeout: 10_000,
    // Keeps bound values, such as tokens, out of error messages and therefore out of the log.
    compileSqlOnError: false,
    wrapIdentifier: (name, quoteIdentifier) => quoteIdentifier(toSqlName(name)),
    postProcessResponse: (result: unknown) =>
      Array.isArray(result) ? result.map(convertRowKeys) : convertRowKeys(result),
  });
}
