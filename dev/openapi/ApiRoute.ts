import type { Role } from '@finish-tally/core/schemas/user';
import type { z } from 'zod';

export const MEDIA_TYPES = {
  csv: 'text/csv',
  jpeg: 'image/jpeg',
  pdf: 'application/pdf',
  png: 'image/png',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export interface ApiRoute {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In Express's syntax. */
  path: string;
  summary: string;
  /** Empty for a route that needs no session. */
  roles: readonly Role[];
  /** Needed only for a path parameter other than `:id`. */
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The text fields of a multipart form that also has a file named `image`. */
  imageForm?: z.ZodObject;
  status?: 201;
  response?: z.ZodType;
  /** The formats of a response that is a file. */
  files?: (keyof typeof MEDIA_TYPES)[];
}

export function getSuccessStatus({ status, response, files }: ApiRoute): number {
  return status ?? (response || files ? 200 : 204);
}

/** A POST whose fields are all optional can be sent without a body. */
export function isBodyOptional({ method, body }: ApiRoute): boolean {
  return method === 'post' && body?.safeParse({}).success === true;
}
