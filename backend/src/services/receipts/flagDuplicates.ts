import type { Knex } from 'knex';
import type { ReceiptRow } from '../../models/receipt';

// Vendors are compared without letter case, spaces and punctuation.
const FLAG_DUPLICATES_SQL = `
  with matches as (
    select id, is_duplicate_dismissed, first_value(id) over (
      partition by purchase_date, amount_cents, regexp_replace(lower(unaccent(vendor)), '[[:space:][:punct:]]', '', 'g')
      order by sequence_number
    ) as first_id
    from receipts
    where company_id = :companyId and purchase_date = any(:dates) and amount_cents = any(:amountsCents)
      and project_id is not null and deleted_at is null
  ), flags as (
    select id, case when not is_duplicate_dismissed then nullif(first_id, id) end as duplicate_of_id from matches
  )
  update receipts set duplicate_of_id = flags.duplicate_of_id
  from flags where receipts.id = flags.id and receipts.duplicate_of_id is distinct from flags.duplicate_of_id`;

/** Recomputes `duplicateOfId` for the saved receipts that share a date and an amount with one of `rows`. */
export async function flagDuplicates(trx: Knex.Transaction, companyId: string, rows: ReceiptRow[]): Promise<void> {
  await trx.raw(FLAG_DUPLICATES_SQL, {
    companyId,
    dates: rows.map((row) => row.purchaseDate),
    amountsCents: rows.flatMap((row) => row.amountCents ?? []),
  });
}
