import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table assignments (
      id uuid primary key,
      company_id uuid not null,
      user_id uuid not null,
      project_id uuid not null,
      date date not null,
      start_time text not null,
      note text,
      revision integer not null default 1,
      seen_at timestamptz(3),
      constraint assignment_duplicate unique (user_id, date, start_time, project_id),
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade,
      foreign key (company_id, project_id) references projects (company_id, id) on delete cascade
    );
    create index on assignments (company_id, date);
    create trigger announce_change after insert or update or delete on assignments
      for each row execute function announce_change('user_id');
  `);
}
