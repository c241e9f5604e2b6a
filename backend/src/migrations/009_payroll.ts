import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table pay_statements (
      id uuid primary key,
      company_id uuid not null,
      user_id uuid not null,
      user_name text not null,
      branding jsonb not null,
      period_start date not null,
      period_end date not null check (period_end >= period_start),
      days integer not null,
      regular_ms bigint not null,
      overtime_ms bigint not null,
      double_time_ms bigint not null,
      lines jsonb not null,
      shifts jsonb not null,
      -- The price of the period's own work at the time of issue.
      earnings_cents bigint not null,
      adjustment_cents bigint not null,
      total_cents bigint not null check (total_cents = earnings_cents + adjustment_cents),
      issued_at timestamptz(3) not null,
      voided_at timestamptz(3),
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade,
      constraint pay_period_overlap exclude using gist (
        user_id with =,
        daterange(period_start, period_end, '[]') with &&
      ) where (voided_at is null)
    );
    create index on pay_statements (company_id, period_end, id);
    create index on pay_statements (user_id, period_end, id);
    create trigger announce_change after insert or update on pay_statements
      for each row execute function announce_change('user_id');

    create function reject_pay_statement_change() returns trigger language plpgsql as $$
    begin
      raise 'Pay statement % is immutable', old.id
        using errcode = 'check_violation', constraint = 'pay_statement_immutable';
    end $$;
    -- The only permitted update sets voided_at, once.
    create trigger reject_change before update on pay_statements for each row
      when (old.voided_at is not null or to_jsonb(old) - 'voided_at' <> to_jsonb(new) - 'voided_at')
      execute function reject_pay_statement_change();
  `);
}
