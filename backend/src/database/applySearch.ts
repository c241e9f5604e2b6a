import type { Knex } from 'knex';

/** Keeps the rows whose `textSql` expression contains each word of `search`, ignoring case and accents. */
export function applySearch(query: Knex.QueryBuilder, textSql: string, search = ''): Knex.QueryBuilder {
  for (const word of search.match(/\S+/g) ?? []) {
    query.whereRaw(`strpos(lower(unaccent(${textSql})), lower(unaccent(?))) > 0`, [word]);
  }
  return query;
}
