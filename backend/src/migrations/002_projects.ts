import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create extension if not exists unaccent;

    create table clients (
      id uuid primary key,
      company_id uuid not null references companies on delete cascade,
      name text not null,
      email text,
      phone text,
      address text,
      unique (company_id, id)
    );
    create trigger announce_change after insert or update on clients
      for each row execute function announce_change('office');

    create table projects (
      id uuid primary key,
      company_id uuid not null references companies on delete cascade,
      client_id uuid,
      name text not null,
      address text,
      is_built_in boolean not null default false,
      closed_at timestamptz(3),
      status text not null generated always as (case when closed_at is null then 'active' else 'closed' end) stored,
      contract_base_cents bigint not null default 0,
      is_contract_locked boolean not null default false,
      retainage_pct numeric(5, 2) not null default 0,
      markup_pct numeric(5, 2) not null default 0,
      budget_hours numeric(9, 2),
      opening_labor_cents bigint not null default 0,
      opening_billed_cents bigint not null default 0,
      opening_retainage_cents bigint not null default 0,
      created_at timestamptz(3) not null,
      unique (company_id, id),
      foreign key (company_id, client_id) references clients (company_id, id),
      constraint built_in_project_fixed check (not is_built_in or (closed_at is null and contract_base_cents = 0)),
      constraint opening_retainage_exceeds_billed check (opening_retainage_cents <= opening_billed_cents)
    );
    create index on projects (company_id, created_at, id);
    create unique index projects_one_built_in on projects (company_id) where is_built_in;
    create trigger announce_change after insert or update on projects
      for each row execute function announce_change('everyone');
  `);
}
