import type { Knex } from 'knex';

/** Adds a job within the caller's transaction. A job can run more than once, so its task must be idempotent. */
export async function enqueueJob(database: Knex, taskName: string, payload: object, delayMs = 0): Promise<void> {
  await database.raw("select graphile_worker.add_job(?, ?, run_at => now() + ? * interval '1 millisecond')", [
    taskName,
    JSON.stringify(payload),
    delayMs,
  ]);
}
