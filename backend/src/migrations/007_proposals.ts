import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table change_orders (
      id uuid primary key,
      company_id uuid not null,
      project_id uuid not null,
      number integer not null,
      description text not null,
      amount_cents bigint not null,
      status text not null default 'draft',
      approved_at timestamptz(3),
      created_at timestamptz(3) not null,
      unique (id, company_id),
      unique (project_id, number),
      foreign key (company_id, project_id) references projects (company_id, id) on delete cascade
    );
    create trigger announce_change after insert or update or delete on change_orders
      for each row execute function announce_change('office');
  `);
}
