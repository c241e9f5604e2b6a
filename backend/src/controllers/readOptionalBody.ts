import type { Request } from 'express';
import { ApiError } from '../errors';

/** Returns `{}` for a request without a body. Content that is not JSON is refused, since the defaults would replace it. */
export function readOptionalBody(request: Request): unknown {
  if (request.body !== undefined) return request.body;
  if (request.get('Transfer-Encoding') || Number(request.get('Content-Length')) > 0) {
    throw new ApiError(415, 'invalid_input', `Content-Type (${request.get('Content-Type')}) must be application/json`);
  }
  return {};
}
