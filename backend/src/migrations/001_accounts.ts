import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- Tells every server process, on commit, that a company's data changed. The first argument names the
    -- audience besides the office: 'everyone', 'office', or the column that holds the one user concerned.
    create function announce_change() returns trigger language plpgsql as $$
    declare changed_row jsonb := to_jsonb(coalesce(new, old));
    begin
      perform pg_notify('company_events', json_build_object(
        'type', 'changed',
        'table', tg_table_name,
        'companyId', coalesce(changed_row ->> 'company_id', changed_row ->> 'id'),
        'audience', coalesce(changed_row ->> tg_argv[0], tg_argv[0])
      )::text);
      return null;
    end $$;

    create table companies (
      id uuid primary key,
      name text not null,
      time_zone text not null,
      week_start smallint not null check (week_start between 0 and 6),
      overtime_rule text not null,
      ot_threshold_hours numeric(5, 2) not null default 40,
      ot_multiplier numeric(4, 2) not null default 1.5,
      overtime_history jsonb not null default '[]',
      labor_burden_pct numeric(5, 2) not null default 0,
      plan_status text not null default 'trial' check (plan_status in ('trial', 'active', 'lapsed')),
      trial_ends_at timestamptz(3) not null,
      worker_limit integer not null default 15,
      logo_key text,
      address text,
      phone text,
      license_number text,
      default_terms text,
      payment_instructions text,
      next_proposal_number integer not null default 1,
      next_invoice_number integer not null default 1,
      created_at timestamptz(3) not null
    );
    create trigger announce_change after update on companies
      for each row execute function announce_change('everyone');

    create table users (
      id uuid primary key,
      company_id uuid not null references companies on delete cascade,
      role text not null check (role in ('owner', 'office', 'worker')),
      name text not null,
      email text not null check (email = lower(email)),
      language text not null default 'en',
      password_hash text,
      invite_code text unique,
      invite_expires_at timestamptz(3),
      deactivated_at timestamptz(3) check (deactivated_at is null or role <> 'owner'),
      active boolean not null generated always as (deactivated_at is null) stored,
      last_synced_at timestamptz(3),
      payroll_first_name text,
      payroll_last_name text,
      payroll_id text,
      created_at timestamptz(3) not null,
      unique (company_id, id)
    );
    create unique index email_in_use on users (email) where deactivated_at is null and password_hash is not null;
    create unique index users_one_owner on users (company_id) where role = 'owner';
    -- last_synced_at is left out: a phone sets it when it refetches, so announcing it would loop.
    create trigger announce_change
      after insert or update of role, name, email, language, invite_code, deactivated_at on users
      for each row execute function announce_change('id');

    create table sessions (
      token_hash text primary key,
      company_id uuid not null,
      user_id uuid not null,
      expires_at timestamptz(3) not null,
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade
    );
    create index on sessions (user_id);
    create trigger announce_change after delete on sessions
      for each row execute function announce_change('user_id');

    -- One row for each user, so a new link replaces the previous one.
    create table password_resets (
      user_id uuid primary key,
      company_id uuid not null,
      token_hash text not null unique,
      expires_at timestamptz(3) not null,
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade
    );

    -- rate-limiter-flexible defines these columns and their order.
    create table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `);
}
