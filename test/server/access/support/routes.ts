import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { API_ROUTES_BY_TAG } from '@finish-tally/dev/openapi/apiRoutes';
import { keyBy, zipObject } from 'es-toolkit';

/** The routes of the API reference, by a name such as `GET /projects/:id`. */
export const API_ROUTES = keyBy(
  Object.values(API_ROUTES_BY_TAG).flat(),
  ({ method, path }) => `${method.toUpperCase()} ${path}`,
);

const [columnNames, , ...rows] = readFileSync(join(import.meta.dirname, '../accessTable.md'), 'utf8')
  .split('\n')
  .filter((line) => line.startsWith('|'))
  .map((line) =>
    line
      .replaceAll('`', '')
      .split(/\s*\|\s*/)
      .slice(1, -1),
  );

/** Each row holds `route` and the expected outcome for each caller. */
export const ACCESS_TABLE = rows.map((cells) => zipObject(columnNames, cells));

/** Lists the names of the routes in an Express router and in the routers that it uses. */
export function listRouteNames(router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRouteNames(handle) : [];
    const methods = Object.keys(route.methods).map((method) => method.toUpperCase());
    return [route.path].flat().flatMap((path) => methods.map((method) => `${method} ${path}`));
  });
}
