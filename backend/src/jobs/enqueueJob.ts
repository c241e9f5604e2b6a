import type { Knex } from 'knex';

/**
 * Adds one job for each of `payloads` within the caller's transaction.
 * A job can run more than once, so its task must be idempotent.
 */
export async function enqueueJobs(database: Knex, taskName: string, payloads: object[], delayMs = 0): Promise<void> {
  await database.raw(
    `select graphile_worker.add_job(?, payload, run_at => now() + ? * interval '1 millisecond')
     from json_array_elements(?) payload`,
    [taskName, delayMs, JSON.stringify(payloads)],
  );
}

export function enqueueJob(database: Knex, taskName: string, payload: object, delayMs = 0): Promise<void> {
  return enqueueJobs(database, taskName, [payload], delayMs);
}
