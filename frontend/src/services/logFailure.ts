import { ApiError } from './api/ApiError';

/** Handles the failure of background work that will run again. An ApiError is already shown as connection state. */
export function logFailure(error: unknown): null {
  if (!(error instanceof ApiError)) console.warn('Background operation failed', error);
  return null;
}
