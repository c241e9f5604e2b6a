import type { Page, PageQuery } from '@finish-tally/core/schemas/page';
import type { Knex } from 'knex';

interface PageOrder<SortKey> {
  table: string;
  /** A date, instant or integer column that the query selects. */
  sortKey: SortKey;
}

/** Runs `query` for one page, in descending order of `sortKey` and id. The cursor holds both values of the last row. */
export async function fetchPage<Row extends { id: string }>(
  query: Knex.QueryBuilder,
  { cursor, limit }: PageQuery,
  { table, sortKey }: PageOrder<keyof Row & string>,
): Promise<Page<Row>> {
  const columns = [`${table}.${sortKey}`, `${table}.id`];
  if (cursor) query.whereRaw('(??, ??) < (?, ?)', [...columns, ...cursor.split('_')]);
  query.orderBy(columns.map((column) => ({ column, order: 'desc' }))).limit(limit + 1);

  const rows = await query.then((result: Row[]) => result);
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? `${String(lastItem[sortKey])}_${lastItem.id}` : null };
}

/** Wraps a list that is short by nature in the API's list format. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
