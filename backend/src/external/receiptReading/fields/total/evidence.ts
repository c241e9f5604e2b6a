import { compact, maxBy } from 'es-toolkit';
import { normalizeLabel } from './amountRoles';
import {
  calculateAdjustedSubtotal,
  calculatePayments,
  isSumOfPrecedingAmounts,
  listTenders,
  type Calculation,
} from './arithmetic';
import { listFinalTotals, listSaleAmounts } from './finalTotals';
import type { PrintedAmount } from './printedAmounts';

export type EvidenceKind =
  /** It is labelled as the total, where the total belongs. */
  | 'label'
  /** The subtotal and its adjustments, or the items, add up to it. */
  | 'sum'
  /** The tenders less the change equal it. */
  | 'payment'
  /** It is printed in a position that often holds the total. */
  | 'position';

/** One reason to take `cents` for the total. */
export interface Evidence extends Calculation {
  kind: EvidenceKind;
}

function createEvidence(kind: EvidenceKind, amounts: PrintedAmount[]): Evidence[] {
  return amounts.map((amount) => ({ kind, cents: amount.cents, operands: [amount] }));
}

/** Cash may exceed the total and a gift card may fall short of it, while a bank card is charged exactly. */
function listExactTenders(amounts: PrintedAmount[]): PrintedAmount[] {
  return listTenders(amounts).filter(({ label }) => !/CASH|GIFT|DEPOSIT/.test(normalizeLabel(label)));
}

function findLargestCharge(amounts: PrintedAmount[]): PrintedAmount | undefined {
  const charges = amounts.filter(({ role, isAmbiguous }) => role !== 'tender' && !isAmbiguous);
  return maxBy(charges, ({ cents }) => cents);
}

export function collectEvidence(printedAmounts: PrintedAmount[]): Evidence[] {
  const amounts = listSaleAmounts(printedAmounts);
  const totals = amounts.filter(({ role }) => role === 'total');
  const sums = amounts.filter(
    (amount) => amount.role !== 'subtotal' && amount.role !== 'change' && isSumOfPrecedingAmounts(amount, amounts),
  );
  const adjustedSubtotal = sums.length === 0 ? calculateAdjustedSubtotal(amounts) : undefined;

  const possiblePayments = calculatePayments(amounts);
  const expectedCents = compact([...totals, ...sums, adjustedSubtotal]).map(({ cents }) => cents);
  const payment = possiblePayments.find(({ cents }) => expectedCents.includes(cents)) ?? possiblePayments[0];

  const exactTenders = listExactTenders(amounts).filter(({ cents }) => cents === payment?.cents);
  const likelyTotals = totals.length > 0 ? totals : compact([findLargestCharge(amounts)]);
  const evidence = [
    ...createEvidence('label', listFinalTotals(amounts, sums, payment?.cents)),
    ...createEvidence('sum', sums),
    ...createEvidence('position', [...likelyTotals, ...sums, ...exactTenders]),
  ];
  if (adjustedSubtotal) evidence.push({ kind: 'sum', ...adjustedSubtotal });
  if (payment) evidence.push({ kind: 'payment', ...payment });
  return evidence.filter(({ cents }) => cents > 0);
}
