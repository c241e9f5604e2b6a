import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table notifications (
      id uuid primary key,
      -- Orders notifications that share a created_at.
      sequence bigint not null generated always as identity,
      company_id uuid not null,
      user_id uuid not null,
      type text not null,
      title text not null,
      body text not null,
      path text not null,
      created_at timestamptz(3) not null,
      delivered_at timestamptz(3),
      mailed_at timestamptz(3),
      read_at timestamptz(3),
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade
    );
    create index on notifications (user_id, sequence);
    create index on notifications (user_id) where read_at is null;
    -- delivered_at is left out: a phone sets it when it refetches, and no screen shows it.
    create trigger announce_change after update of read_at on notifications
      for each row execute function announce_change('user_id');

    create table mail_deliveries (
      id uuid primary key,
      company_id uuid not null references companies on delete cascade,
      document_id uuid not null,
      path text not null,
      recipient text not null,
      status text not null default 'queued' check (status in ('queued', 'sent', 'failed')),
      created_at timestamptz(3) not null
    );
    create index on mail_deliveries (company_id, document_id);
    create index on mail_deliveries (company_id) where status = 'failed';
    create trigger announce_change after update on mail_deliveries
      for each row execute function announce_change('office');
  `);
}
