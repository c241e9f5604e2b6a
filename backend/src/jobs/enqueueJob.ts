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

/** All the payloads that one transaction adds for `taskName` become one job, which receives them as an array. */
export async function enqueueBatchJob(trx: Knex.Transaction, taskName: string, payloads: object[]): Promise<void> {
  await trx.raw('select graphile_worker.add_job(:taskName, :payloads, job_key => :taskName || pg_current_xact_id())', {
    taskName,
    payloads: JSON.stringify(payloads),
  });
}
