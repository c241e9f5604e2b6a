import { CancelledError } from '@tanstack/react-query';
import { ApiError } from './api/ApiError';

/** Handles the failure of background work that will run again. */
export function logFailure(error: unknown): null {
  // An ApiError is already shown as connection state. A query is cancelled by a newer one, or by the session's end.
  const isExpected = error instanceof ApiError || error instanceof CancelledError;
  if (!isExpected) console.warn('Background operation failed', error);
  return null;
}
