import type { Knex } from 'knex';

const SIGNABLE_COLUMNS = `
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  project_id uuid not null,
  number integer not null,
  preview_token text not null unique,
  public_token text unique,
  -- Unlike jsonb, json keeps the key order on which document_hash depends.
  snapshot json,
  document_hash text,
  created_at timestamptz(3) not null,
  sent_at timestamptz(3),
  opened_at timestamptz(3),
  withdrawn_at timestamptz(3),
  declined_at timestamptz(3),
  decline_message text,
  signed_at timestamptz(3),
  signed_name text,
  signed_ip text,
  unique (id, company_id),
  foreign key (company_id, project_id) references projects (company_id, id) on delete cascade`;

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    -- The argument is the error code. A locked row can be deleted only by the cascade from its company.
    create function reject_locked_document_write() returns trigger language plpgsql as $$
    begin
      if tg_op = 'DELETE' and not exists (select from companies where id = old.company_id) then
        return old;
      end if;
      raise exception 'Row % of % is locked', old.id, tg_table_name
        using errcode = 'check_violation', constraint = tg_argv[0];
    end $$;

    create table proposals (
      ${SIGNABLE_COLUMNS},
      client_id uuid,
      lines jsonb not null,
      total_cents bigint not null check (total_cents >= 0),
      notes text,
      valid_until date,
      status text not null generated always as (case
        when signed_at is not null and withdrawn_at is not null then 'superseded'
        when signed_at is not null then 'accepted'
        when withdrawn_at is not null then 'withdrawn'
        when declined_at is not null then 'declined'
        when opened_at is not null then 'opened'
        when sent_at is not null then 'sent'
        else 'draft'
      end) stored,
      unique (company_id, number),
      foreign key (company_id, client_id) references clients (company_id, id)
    );
    create index on proposals (project_id);
    create unique index on proposals (project_id) where status = 'accepted';
    -- withdrawn_at stays writable, because a later signed proposal supersedes this one.
    create trigger reject_locked_write
      before delete or update of project_id, client_id, number, lines, total_cents, notes, valid_until,
        snapshot, document_hash, signed_at, signed_name, signed_ip on proposals
      for each row when (old.signed_at is not null) execute function reject_locked_document_write('proposal_locked');
    create trigger announce_change after insert or update or delete on proposals
      for each row execute function announce_change('office');

    create table change_orders (
      ${SIGNABLE_COLUMNS},
      description text not null,
      amount_cents bigint not null,
      approved_at timestamptz(3),
      approved_by_user_id uuid,
      approved_by_name text,
      status text not null generated always as (case
        when approved_at is not null then 'approved'
        when withdrawn_at is not null then 'withdrawn'
        when declined_at is not null then 'declined'
        when sent_at is not null then 'sent'
        else 'draft'
      end) stored,
      locked boolean not null generated always as (approved_at is not null) stored,
      unique (project_id, number),
      foreign key (company_id, approved_by_user_id) references users (company_id, id)
    );
    create trigger reject_locked_write before update or delete on change_orders
      for each row when (old.approved_at is not null)
      execute function reject_locked_document_write('change_order_locked');
    create trigger announce_change after insert or update or delete on change_orders
      for each row execute function announce_change('office');
  `);
}
