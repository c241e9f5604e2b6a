import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table receipts (
      id uuid primary key,
      company_id uuid not null,
      user_id uuid not null,
      -- Null until the receipt is saved to a project.
      project_id uuid,
      amount_cents bigint,
      vendor text,
      purchase_date date not null,
      note text,
      is_reimbursable boolean not null default false,
      repaid_at timestamptz(3),
      created_at timestamptz(3) not null,
      deleted_at timestamptz(3),
      unique (id, company_id),
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade,
      foreign key (company_id, project_id) references projects (company_id, id) on delete cascade
    );
    create index on receipts (project_id) include (amount_cents) where deleted_at is null;
    create trigger announce_change after insert or update on receipts
      for each row execute function announce_change('user_id');
  `);
}
