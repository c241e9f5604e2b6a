import { EventEmitter } from 'node:events';
import { delay } from 'es-toolkit';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';

const RELEASE_INTERVAL_MS = 2000;

const LOCK_POOLS_SQL = 'select pg_advisory_lock(hashtextextended(id, 0)) from unnest($1::text[]) as id';

// graphile-worker itself leaves the jobs of a killed process locked for four hours. A live pool holds an advisory
// lock, which ends with its connection. The age limit covers a host that vanished without closing that connection.
const RELEASE_ABANDONED_JOBS_SQL = `
  select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
  where locked_at < now() - interval '5 minutes'
    or (locked_by <> all($1) and pg_try_advisory_xact_lock(hashtextextended(locked_by, 0)))
  having count(*) > 0`;

/** Runs one worker pool for each of `optionsList`. Rejects once `stopSignal` is aborted or the connection is lost. */
export async function runWorkers(
  pgPool: pg.Pool,
  optionsList: RunnerOptions[],
  stopSignal: AbortSignal,
): Promise<never> {
  const lockClient = await pgPool.connect();
  const failureController = new AbortController();
  const signal = AbortSignal.any([stopSignal, failureController.signal]);
  const runners: Runner[] = [];
  const poolIds: string[] = [];
  const events: WorkerEvents = new EventEmitter();
  events.on('pool:create', ({ workerPool }) => void poolIds.push(workerPool.id));
  events.on('stop', () => failureController.abort());
  lockClient.on('end', () => failureController.abort());

  try {
    for (const options of optionsList) {
      runners.push(await run({ ...options, pgPool, events, noHandleSignals: true }));
      await lockClient.query(LOCK_POOLS_SQL, [poolIds]);
    }
    while (true) {
      await lockClient.query(RELEASE_ABANDONED_JOBS_SQL, [poolIds]);
      await delay(RELEASE_INTERVAL_MS, { signal });
    }
  } finally {
    // `stop` rejects for a runner that has stopped by itself.
    await Promise.allSettled(runners.map((runner) => runner.stop()));
    lockClient.release(true);
  }
}
