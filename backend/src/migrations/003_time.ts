import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create extension if not exists btree_gist;

    create table pay_rates (
      id uuid primary key,
      company_id uuid not null,
      user_id uuid not null,
      hourly_rate_cents integer not null check (hourly_rate_cents > 0),
      bill_rate_cents integer check (bill_rate_cents > 0),
      effective_from date not null,
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade,
      constraint pay_rate_date_taken unique (user_id, effective_from)
    );
    create trigger announce_change after insert or update or delete on pay_rates
      for each row execute function announce_change('user_id');

    create table time_entries (
      id uuid primary key,
      company_id uuid not null,
      user_id uuid not null,
      project_id uuid not null,
      clock_in timestamptz(3) not null,
      clock_out timestamptz(3) check (clock_out > clock_in),
      in_lat double precision,
      in_lng double precision,
      loc_accuracy_m double precision,
      out_lat double precision,
      out_lng double precision,
      out_accuracy_m double precision,
      source text not null check (source in ('online', 'offline', 'office')),
      note text,
      ended_for_lunch boolean not null default false,
      is_paid_break boolean not null default false,
      needs_review boolean not null default false,
      is_edited boolean not null default false,
      is_note_edited boolean not null default false,
      synced_at timestamptz(3),
      deleted_at timestamptz(3),
      unique (id, company_id),
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade,
      foreign key (company_id, project_id) references projects (company_id, id) on delete cascade,
      -- Entries are compared as they are paid: half-open, with the seconds dropped.
      constraint time_entry_overlap exclude using gist (
        user_id with =,
        tstzrange(date_bin('1 minute', clock_in, 'epoch'), date_bin('1 minute', clock_out, 'epoch')) with &&
      ) where (clock_out is not null and deleted_at is null)
    );
    create unique index already_clocked_in on time_entries (company_id, user_id)
      where clock_out is null and deleted_at is null;
    create index on time_entries (user_id, coalesce(clock_out, 'infinity'), clock_in);
    create index on time_entries (company_id, clock_in, id);
    create index on time_entries (project_id, clock_in, id);
    create index on time_entries (company_id) where needs_review and deleted_at is null;
    create trigger announce_change after insert or update on time_entries
      for each row execute function announce_change('user_id');

    create table labor_costs (
      time_entry_id uuid not null,
      date date not null,
      company_id uuid not null,
      user_id uuid not null,
      project_id uuid not null,
      regular_ms integer not null,
      overtime_ms integer not null,
      double_time_ms integer not null,
      hourly_rate_cents integer,
      regular_cents integer not null,
      overtime_cents integer not null,
      double_time_cents integer not null,
      supplement_cents integer not null,
      cost_cents integer,
      primary key (time_entry_id, date),
      foreign key (time_entry_id, company_id) references time_entries (id, company_id) on delete cascade
    );
    create index on labor_costs (user_id, date) include (cost_cents);
    create index on labor_costs (company_id, date);
    create index on labor_costs (project_id) include (regular_ms, overtime_ms, double_time_ms, cost_cents);
    create index on labor_costs (company_id, user_id) where cost_cents is null;

    create table time_entry_changes (
      id bigint primary key generated always as identity,
      company_id uuid not null,
      time_entry_id uuid not null,
      action text not null check (action in ('created', 'edited', 'confirmed', 'deleted')),
      changed_by uuid not null,
      changed_at timestamptz(3) not null,
      before jsonb,
      after jsonb,
      foreign key (time_entry_id, company_id) references time_entries (id, company_id) on delete cascade,
      foreign key (company_id, changed_by) references users (company_id, id) on delete cascade
    );
    create index on time_entry_changes (time_entry_id);

    create table correction_requests (
      id uuid primary key,
      company_id uuid not null,
      user_id uuid not null,
      time_entry_id uuid,
      original jsonb,
      requested jsonb,
      project_id uuid not null,
      clock_in timestamptz(3) not null,
      clock_out timestamptz(3) not null check (clock_out > clock_in),
      reason text,
      is_from_overlap boolean not null default false,
      status text not null default 'pending' check (status in ('pending', 'approved', 'declined')),
      decision_note text,
      decided_by uuid,
      decided_at timestamptz(3),
      created_at timestamptz(3) not null,
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade,
      foreign key (company_id, decided_by) references users (company_id, id) on delete cascade,
      foreign key (company_id, project_id) references projects (company_id, id) on delete cascade,
      foreign key (time_entry_id, company_id) references time_entries (id, company_id) on delete cascade
    );
    create index on correction_requests (company_id, created_at, id);
    create index on correction_requests (company_id) where status = 'pending';
    create index on correction_requests (time_entry_id);
    create trigger announce_change after insert or update on correction_requests
      for each row execute function announce_change('user_id');
  `);
}
