import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table plan_orders (
      id uuid primary key,
      company_id uuid not null,
      ordered_by uuid not null,
      monthly_price_cents integer not null,
      worker_limit integer not null,
      ordered_at timestamptz(3) not null,
      ended_at timestamptz(3),
      foreign key (company_id, ordered_by) references users (company_id, id) on delete cascade
    );
    create unique index plan_orders_one_current on plan_orders (company_id) where ended_at is null;

    -- The key includes the trial's end, so an extended trial gets a reminder of its own.
    create table trial_reminders (
      company_id uuid not null references companies on delete cascade,
      trial_ends_at timestamptz(3) not null,
      primary key (company_id, trial_ends_at)
    );
    create index on companies (trial_ends_at) where plan_status = 'trial';
  `);
}
