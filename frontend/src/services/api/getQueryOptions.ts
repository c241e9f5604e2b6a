import type { z } from 'zod';
import type { ApiClient, QueryParams } from './ApiClient';

/** A response is cached under its path and parameters. */
export function getQueryOptions<Data>(
  api: ApiClient,
  path: string,
  schema: z.ZodType<Data>,
  params?: QueryParams,
): { queryKey: unknown[]; queryFn: () => Promise<Data> } {
  return { queryKey: [path, params], queryFn: () => api.get(path, schema, params) };
}
