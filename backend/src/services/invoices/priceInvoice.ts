import { calculateDrawCents } from '@finish-tally/core/billing/draws';
import { releaseRetainage, withholdRetainage, type InvoiceAmounts } from '@finish-tally/core/billing/invoiceAmounts';
import {
  buildDrawLine,
  buildTimeAndMaterialsLines,
  listItemIds,
  selectItems,
  sumLines,
} from '@finish-tally/core/billing/invoiceLines';
import type { Language } from '@finish-tally/core/formatting';
import type { Invoice } from '@finish-tally/core/schemas/invoice';
import type { DrawInput, InvoiceInput, TimeAndMaterialsInput } from '@finish-tally/core/schemas/invoiceInput';
import type { BillableItems, ProjectBilling } from '@finish-tally/core/schemas/projectBilling';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { ProjectRow } from '../../models/project';
import { getToday, type Actor } from '../auth/Actor';
import { getUnbilledWork } from './unbilledWork';

interface PricingContext {
  invoiceId: string;
  project: ProjectRow;
  /** Without the invoice that is being priced. */
  billing: ProjectBilling;
  language: Language;
}

interface PricedInvoice extends InvoiceAmounts, Pick<Invoice, 'lines' | 'contractPct' | 'throughDate'> {
  items?: BillableItems;
}

export function assertWithinDrawCap(
  subtotalCents: number,
  { remainingCents, contractValueCents }: ProjectBilling,
): void {
  if (subtotalCents <= remainingCents) return;
  const message = `subtotalCents (${subtotalCents}) exceeds remainingCents (${remainingCents})`;
  if (remainingCents < 0 && contractValueCents > 0) {
    throw new ConflictError('project_overbilled', message, { remainingCents: 0, creditCents: -remainingCents });
  }
  throw new ConflictError('draw_exceeds_contract', message, { remainingCents: Math.max(0, remainingCents) });
}

function priceDraw(input: DrawInput, { project, billing, language }: PricingContext): PricedInvoice {
  const amountCents = calculateDrawCents(input, billing);
  if (amountCents <= 0) {
    throw new ConflictError('contract_required', `contractValueCents (${billing.contractValueCents}) gives no draw`);
  }
  assertWithinDrawCap(amountCents, billing);

  const contractPct = input.contractPct ?? null;
  const line = buildDrawLine({ amountCents, contractPct, contractValueCents: billing.contractValueCents }, language);
  const amounts = withholdRetainage(amountCents, project.retainagePct, billing.retainageHeldCents);
  return { ...amounts, lines: [line], contractPct, throughDate: null };
}

function priceRetainageRelease(amountCents: number, { retainageHeldCents }: ProjectBilling): PricedInvoice {
  if (amountCents > retainageHeldCents) {
    const message = `amountCents (${amountCents}) exceeds retainageHeldCents (${retainageHeldCents})`;
    throw new ConflictError('release_exceeds_retainage', message, { retainageHeldCents });
  }
  return { ...releaseRetainage(amountCents), lines: [], contractPct: null, throughDate: null };
}

function selectBillableItems(unbilledItems: BillableItems, itemIds = listItemIds(unbilledItems)): BillableItems {
  const requestedIds = new Set(itemIds);
  if (requestedIds.size === 0) throw new ConflictError('nothing_to_bill', 'No time entry or receipt is unbilled');

  const items = selectItems(unbilledItems, requestedIds);
  const unavailableCount = requestedIds.size - listItemIds(items).length;
  if (unavailableCount > 0) {
    throw new ConflictError('items_not_billable', `${unavailableCount} of itemIds are billed or cannot be billed`);
  }
  const unpricedEntry = items.entries.find((entry) => entry.billRateCents === null);
  if (unpricedEntry) {
    const { userId, userName, date } = unpricedEntry;
    throw new ConflictError('bill_rate_needed', `User ${userId} has no billRateCents on ${date}`, { userId, userName });
  }
  return items;
}

async function priceTimeAndMaterials(
  trx: Knex.Transaction,
  actor: Actor,
  { throughDate = getToday(actor), itemIds }: TimeAndMaterialsInput,
  { invoiceId, project, billing, language }: PricingContext,
): Promise<PricedInvoice> {
  const unbilledWork = await getUnbilledWork(trx, actor, project.id, { throughDate, excludedInvoiceId: invoiceId });
  const items = selectBillableItems(unbilledWork, itemIds);
  const lines = buildTimeAndMaterialsLines(items, project.markupPct, language);
  const amounts = withholdRetainage(sumLines(lines), project.retainagePct, billing.retainageHeldCents);
  return { ...amounts, lines, contractPct: null, throughDate, items };
}

/** Applies the rules of the input's type. The project must be locked. */
export async function priceInvoice(
  trx: Knex.Transaction,
  actor: Actor,
  input: InvoiceInput,
  context: PricingContext,
): Promise<PricedInvoice> {
  switch (input.type) {
    case 'draw':
      return priceDraw(input, context);
    case 'retainage':
      return priceRetainageRelease(input.amountCents, context.billing);
    case 'tm':
      return priceTimeAndMaterials(trx, actor, input, context);
  }
}
