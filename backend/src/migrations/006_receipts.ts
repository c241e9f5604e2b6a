import type { Knex } from 'knex';

export async function up(database: Knex): Promise<void> {
  await database.raw(`
    create table receipts (
      id uuid primary key,
      sequence_number bigint not null generated always as identity,
      company_id uuid not null,
      user_id uuid not null,
      -- Null until the receipt is saved to a project.
      project_id uuid,
      amount_cents bigint,
      vendor text,
      purchase_date date not null,
      is_date_typed boolean not null default false,
      note text,
      is_reimbursable boolean not null default false,
      repaid_at timestamptz(3),
      is_photo_expected boolean not null default false,
      image_key text,
      thumbnail_key text,
      image_aspect_ratio double precision,
      is_reading boolean not null default false,
      ocr_confidence double precision,
      is_reading_verified boolean not null default false,
      candidate_amounts_cents jsonb not null default '[]',
      amount_region jsonb,
      needs_review boolean not null default false,
      duplicate_of_id uuid,
      is_duplicate_dismissed boolean not null default false,
      is_edited boolean not null default false,
      is_locked boolean not null default false,
      status text not null generated always as (
        case when is_reading then 'reading'
             when is_edited then 'edited'
             when is_photo_expected and image_key is null then 'uploading'
             else 'ready' end
      ) stored,
      created_at timestamptz(3) not null,
      saved_at timestamptz(3),
      deleted_at timestamptz(3),
      unique (id, company_id),
      foreign key (company_id, user_id) references users (company_id, id) on delete cascade,
      foreign key (company_id, project_id) references projects (company_id, id) on delete cascade,
      constraint receipt_not_repayable check (repaid_at is null or (is_reimbursable and amount_cents is not null))
    );
    create index on receipts (project_id, sequence_number) include (amount_cents) where deleted_at is null;
    create index on receipts (company_id, sequence_number) include (amount_cents)
      where deleted_at is null and project_id is not null;
    create index on receipts (user_id, sequence_number);
    create index on receipts (company_id, purchase_date, amount_cents);
    -- Each of these holds only the rows that wait for someone, so its size does not grow with history.
    create index receipts_unfinished on receipts (user_id) where deleted_at is null and project_id is null;
    create index receipts_blank on receipts (company_id) where deleted_at is null and amount_cents is null;
    create index receipts_unconfirmed on receipts (company_id) where deleted_at is null and needs_review;
    create index receipts_duplicate on receipts (company_id) where deleted_at is null and duplicate_of_id is not null;
    create index receipts_owed on receipts (company_id)
      where deleted_at is null and is_reimbursable and repaid_at is null;
    create trigger announce_change after insert or update on receipts
      for each row execute function announce_change('user_id');
  `);
}
