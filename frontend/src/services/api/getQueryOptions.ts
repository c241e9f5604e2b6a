import type { z } from 'zod';
import type { ApiClient, QueryParams } from './ApiClient';

const validatedResponses = new WeakSet<object>();

/** A response that an older version of the app stored can have another shape, and then counts as missing. */
export function isValidResponse(schema: z.ZodType, data: unknown): boolean {
  if (typeof data !== 'object' || data === null) return schema.safeParse(data).success;
  // Every render asks again, so each response is parsed only until it passes.
  if (!validatedResponses.has(data) && schema.safeParse(data).success) validatedResponses.add(data);
  return validatedResponses.has(data);
}

interface QueryOptions<Data> {
  queryKey: unknown[];
  queryFn: () => Promise<Data>;
  select: (data: Data) => Data | undefined;
}

/** A response is cached under its path and parameters. */
export function getQueryOptions<Data>(
  api: ApiClient,
  path: string,
  schema: z.ZodType<Data>,
  params?: QueryParams,
): QueryOptions<Data> {
  return {
    queryKey: [path, params],
    queryFn: () => api.get(path, schema, params),
    select: (data) => (isValidResponse(schema, data) ? data : undefined),
  };
}
