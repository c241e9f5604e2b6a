import type { Knex } from 'knex';

const INVOICES_SQL = `
  create table invoices (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    number integer not null,
    type text not null check (type in ('draw', 'tm', 'retainage', 'pay_application')),
    language text not null,
    issue_date date not null,
    due_date date not null,
    note text,
    payment_instructions text,
    contract_pct numeric(5, 2),
    through_date date,
    lines jsonb not null,
    subtotal_cents bigint not null,
    retainage_pct numeric(5, 2),
    retainage_held_cents bigint not null,
    total_cents bigint not null generated always as (subtotal_cents - retainage_held_cents) stored,
    paid_cents bigint not null default 0,
    balance_cents bigint not null generated always as (subtotal_cents - retainage_held_cents - paid_cents) stored,
    parties jsonb check ((parties is null) = (sent_at is null)),
    created_at timestamptz(3) not null,
    sent_at timestamptz(3),
    voided_at timestamptz(3),
    status text not null generated always as (
      case
        when voided_at is not null then 'void'
        when sent_at is null then 'draft'
        when paid_cents = subtotal_cents - retainage_held_cents then 'paid'
        else 'sent'
      end
    ) stored,
    unique (id, company_id),
    unique (company_id, number),
    foreign key (company_id, project_id) references projects (company_id, id) on delete cascade,
    constraint due_before_issue check (due_date >= issue_date),
    constraint invoice_has_payments check (voided_at is null or paid_cents = 0)
  );
  create index on invoices (project_id, number);
  create index on invoices (company_id, due_date) where status = 'sent';
  create trigger announce_change after insert or update or delete on invoices
    for each row execute function announce_change('office');

  create function reject_sent_invoice_change() returns trigger language plpgsql as $$
  begin
    raise 'Invoice % is sent and immutable', old.id using errcode = 'check_violation', constraint = 'invoice_locked';
  end $$;
  create trigger reject_sent_invoice_change
    before update of project_id, number, type, language, issue_date, due_date, note, payment_instructions, lines,
      subtotal_cents, retainage_pct, retainage_held_cents, parties, sent_at on invoices
    for each row when (old.sent_at is not null) execute function reject_sent_invoice_change();

  create table invoice_payments (
    id uuid primary key,
    company_id uuid not null,
    invoice_id uuid not null,
    amount_cents bigint not null check (amount_cents <> 0),
    date date not null,
    note text,
    created_at timestamptz(3) not null,
    foreign key (invoice_id, company_id) references invoices (id, company_id) on delete cascade
  );
  create index on invoice_payments (invoice_id);`;

const BILLED_ITEMS_SQL = `
  -- The unique columns keep an entry or a receipt from being on two invoices.
  create table billed_items (
    company_id uuid not null,
    invoice_id uuid not null,
    time_entry_id uuid unique,
    receipt_id uuid unique,
    is_changed boolean not null default false,
    check (num_nonnulls(time_entry_id, receipt_id) = 1),
    foreign key (invoice_id, company_id) references invoices (id, company_id) on delete cascade,
    foreign key (time_entry_id, company_id) references time_entries (id, company_id) on delete cascade,
    foreign key (receipt_id, company_id) references receipts (id, company_id) on delete cascade
  );
  create index on billed_items (invoice_id);
  create index on billed_items (company_id, invoice_id) where is_changed;

  create function flag_billed_item() returns trigger language plpgsql as $$
  begin
    update billed_items set is_changed = true
      where company_id = old.company_id and (time_entry_id = old.id or receipt_id = old.id);
    return null;
  end $$;
  create trigger flag_billed_item after update on time_entries for each row
    when ((old.user_id, old.project_id, old.clock_in, old.clock_out, old.deleted_at)
      is distinct from (new.user_id, new.project_id, new.clock_in, new.clock_out, new.deleted_at))
    execute function flag_billed_item();
  create trigger flag_billed_item after update on receipts for each row
    when ((old.project_id, old.amount_cents, old.deleted_at)
      is distinct from (new.project_id, new.amount_cents, new.deleted_at))
    execute function flag_billed_item();`;

const PAY_APPLICATIONS_SQL = `
  create table schedules_of_values (
    project_id uuid primary key,
    company_id uuid not null,
    rows jsonb not null,
    foreign key (company_id, project_id) references projects (company_id, id) on delete cascade
  );
  create trigger announce_change after insert or update on schedules_of_values
    for each row execute function announce_change('office');

  create table pay_applications (
    id uuid primary key,
    company_id uuid not null,
    project_id uuid not null,
    number integer not null,
    status text not null default 'draft' check (status in ('draft', 'issued', 'void')),
    period_end date not null,
    work_retainage_pct numeric(5, 2) not null,
    stored_retainage_pct numeric(5, 2) not null,
    figures jsonb not null,
    invoice_id uuid unique check ((invoice_id is null) = (status = 'draft')),
    created_at timestamptz(3) not null,
    unique (project_id, number),
    foreign key (company_id, project_id) references projects (company_id, id) on delete cascade,
    foreign key (invoice_id, company_id) references invoices (id, company_id) on delete cascade
  );
  create index on pay_applications (company_id, created_at, id);
  create unique index pay_application_draft_exists on pay_applications (project_id) where status = 'draft';
  create trigger announce_change after insert or update or delete on pay_applications
    for each row execute function announce_change('office');

  create function check_opening_balances() returns trigger language plpgsql as $$
  begin
    if exists (select from pay_applications where project_id = old.id and status = 'issued') then
      raise 'A pay application includes the opening balances of project %', old.id
        using errcode = 'check_violation', constraint = 'opening_balances_locked';
    end if;
    if new.opening_retainage_cents < old.opening_retainage_cents and new.opening_retainage_cents
        + (select sum(retainage_held_cents) from invoices where project_id = old.id and status <> 'void') < 0 then
      raise 'The opening retainage of project % is already released', old.id
        using errcode = 'check_violation', constraint = 'retainage_already_released';
    end if;
    return null;
  end $$;
  create trigger check_opening_balances after update on projects for each row
    when ((old.opening_billed_cents, old.opening_retainage_cents)
      <> (new.opening_billed_cents, new.opening_retainage_cents))
    execute function check_opening_balances();`;

export async function up(database: Knex): Promise<void> {
  await database.raw(INVOICES_SQL + BILLED_ITEMS_SQL + PAY_APPLICATIONS_SQL);
}
