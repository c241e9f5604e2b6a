import type { DrawSize } from '@finish-tally/core/billing/draws';
import type { Invoice, InvoiceTerms } from '@finish-tally/core/schemas/invoice';
import { invoiceInputSchema, type InvoiceInput } from '@finish-tally/core/schemas/invoiceInput';
import type { ProjectBilling } from '@finish-tally/core/schemas/projectBilling';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

/** Holds the fields of every invoice type, so that switching types loses nothing. A blank number is 0. */
export interface InvoiceFormValues extends InvoiceTerms {
  type: InvoiceInput['type'];
  drawUnit: 'amount' | 'percentage';
  amountCents: number;
  contractPct: number;
  throughDate: string;
  /** The items that the user has checked or unchecked, by id. */
  selection: Record<string, boolean>;
}

export type InvoiceFormState = UseFormReturn<InvoiceFormValues, unknown, InvoiceInput>;

export function getDrawSize({ drawUnit, amountCents, contractPct }: InvoiceFormValues): DrawSize {
  return drawUnit === 'amount' ? { amountCents, contractPct: null } : { amountCents: null, contractPct };
}

export const invoiceFormSchema = z
  .custom<InvoiceFormValues>()
  .transform((values): z.input<typeof invoiceInputSchema> =>
    values.type === 'draw' ? { ...values, ...getDrawSize(values), type: 'draw' } : values,
  )
  .pipe(invoiceInputSchema);

function getDefaultType({
  contractValueCents,
  remainingCents,
  retainageHeldCents,
}: ProjectBilling): InvoiceInput['type'] {
  if (contractValueCents <= 0) return 'tm';
  return remainingCents <= 0 && retainageHeldCents > 0 ? 'retainage' : 'draw';
}

export function getDefaultAmountCents(type: InvoiceInput['type'], billing: ProjectBilling): number {
  return type === 'retainage' ? billing.retainageHeldCents : 0;
}

export function getNewInvoiceValues(terms: InvoiceTerms, billing: ProjectBilling): InvoiceFormValues {
  const type = getDefaultType(billing);
  const amountCents = getDefaultAmountCents(type, billing);
  return {
    ...terms,
    type,
    drawUnit: 'amount',
    amountCents,
    contractPct: 0,
    throughDate: terms.issueDate,
    selection: {},
  };
}

export function getDraftValues(draft: Invoice): InvoiceFormValues {
  const { type, issueDate, dueDate, language, note, paymentInstructions, contractPct } = draft;
  return {
    issueDate,
    dueDate,
    language,
    note,
    paymentInstructions,
    // The invoice of a pay application is never a draft.
    type: type === 'pay_application' ? 'draw' : type,
    drawUnit: contractPct ? 'percentage' : 'amount',
    amountCents: type === 'retainage' ? draft.totalCents : draft.subtotalCents,
    contractPct: contractPct ?? 0,
    throughDate: draft.throughDate ?? issueDate,
    selection: Object.fromEntries(draft.billedItems.map(({ id }) => [id, true])),
  };
}
