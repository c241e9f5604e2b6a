import type { KeyValueStorage } from '@finish-tally/frontend/src/services/deviceInterfaces';

/** Converts a synchronous exception, such as QuotaExceededError, into a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const browserStorage: KeyValueStorage = {
  getItem: (key) => runAsync(() => localStorage.getItem(key)),
  setItem: (key, value) => runAsync(() => localStorage.setItem(key, value)),
  removeItem: (key) => runAsync(() => localStorage.removeItem(key)),
};
