import { errorResponseSchema, type ErrorDetails } from '@finish-tally/core/schemas/apiError';

/** The code of every failure in which the Finish Tally server did not answer. */
export const NO_CONNECTION = 'no_connection';
const RETRYABLE_CLIENT_STATUSES = [401, 408, 425, 429];

export class ApiError extends Error {
  constructor(
    /** Null when the server did not answer. */
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

/** True when sending the same request again cannot succeed. A 401 can succeed after the next sign-in. */
export function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status >= 400 && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

/** A body that is not in the API's error format comes from a proxy or a captive portal. */
export function toApiError(status: number, body: unknown): ApiError {
  const { data } = errorResponseSchema.safeParse(body);
  if (data) return new ApiError(status, data.error.code, data.error.message, data.error.details);
  if (status === 413) return new ApiError(status, 'request_too_large', 'A proxy refused the size of the request');
  return new ApiError(null, NO_CONNECTION, `The body of the HTTP ${status} response is not from the API`);
}
