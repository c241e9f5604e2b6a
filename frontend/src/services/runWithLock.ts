import type { Mutex } from 'es-toolkit/promise';

export async function runWithLock<Result>(mutex: Mutex, action: () => Promise<Result>): Promise<Result> {
  await mutex.acquire();
  try {
    return await action();
  } finally {
    mutex.release();
  }
}
