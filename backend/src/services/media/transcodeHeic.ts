import { isUint8Array } from 'node:util/types';
import { createWorkerPool } from '../../workerPool';

const TIMEOUT_MS = 60_000;

export interface HeicTask {
  heic: Uint8Array;
  maxPixelCount: number;
}

/**
 * Resolves to a JPEG, or to null for an image above `maxPixelCount`.
 * The decoder is synchronous WebAssembly whose memory never shrinks, so each file gets a child process of its own.
 */
export async function transcodeHeic(task: HeicTask): Promise<Buffer | null> {
  const pool = createWorkerPool('heicWorker');
  try {
    const jpeg = await new Promise((resolve, reject) => {
      // A child that exits during startup leaves the task queued; only this event reports it.
      pool.on('error', reject);
      pool.run(task, { signal: AbortSignal.timeout(TIMEOUT_MS) }).then(resolve, reject);
    });
    return isUint8Array(jpeg) ? Buffer.from(jpeg) : null;
  } finally {
    await pool.destroy();
  }
}
