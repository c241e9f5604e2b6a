import { compact, maxBy } from 'es-toolkit';
import { normalizeLabel } from './amountRoles';
import {
  calculateAdjustedSubtotal,
  calculatePayments,
  isSumOfPrecedingAmounts,
  listTenders,
  type Calculation,
} from './arithmetic';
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

/** Once a total has been paid in full or in part, a further "total" is the remainder or belongs to the card slip. */
function isAfterPayment(total: PrintedAmount, amounts: PrintedAmount[]): boolean {
  const precedingRoles = amounts.slice(0, amounts.indexOf(total)).map(({ role }) => role);
  return precedingRoles.includes('total') && precedingRoles.lastIndexOf('tender') > precedingRoles.indexOf('total');
}

/** True for a "total" to which tax or a fee is added to make a larger one. */
function isIntermediate(total: PrintedAmount, amounts: PrintedAmount[]): boolean {
  const followingAmounts = amounts.slice(amounts.indexOf(total) + 1);
  const nextTotalIndex = followingAmounts.findIndex(({ role }) => role !== 'tax' && role !== 'fee');
  const nextTotal = followingAmounts[nextTotalIndex];
  return nextTotalIndex > 0 && nextTotal?.role === 'total' && nextTotal.cents > total.cents;
}

/** A "total" far below an earlier charge is usually another row's amount next to the total's label. */
function isTooSmall(total: PrintedAmount, amounts: PrintedAmount[]): boolean {
  const charges = amounts.slice(0, amounts.indexOf(total)).filter(({ role }) => role !== 'tender');
  const largerCharges = charges.filter(({ cents, isAmbiguous }) => !isAmbiguous && cents > 2 * total.cents);
  // One larger charge among several may itself be misread, such as "$86.65" as "886.65".
  return largerCharges.length >= (charges.length > 2 ? 2 : 1);
}

/** The change ends the sale. Below it come tax summaries and offers, with totals of their own. */
function listSaleAmounts(amounts: PrintedAmount[]): PrintedAmount[] {
  const changeIndex = amounts.findIndex((amount) => amount.role === 'change' && isAfterPayment(amount, amounts));
  return changeIndex === -1 ? amounts : amounts.slice(0, changeIndex + 1);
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

  const finalSum = sums.findLast(
    ({ role, cents, isAmbiguous }) => (role === 'total' && !isAmbiguous) || cents === payment?.cents,
  );
  const finalTotals = totals.filter((total) => {
    if (total.cents === finalSum?.cents) return true;
    if (finalSum && amounts.indexOf(total) < amounts.indexOf(finalSum)) return false;
    if (isAfterPayment(total, amounts) || isIntermediate(total, amounts)) return false;
    return total.cents === payment?.cents || sums.includes(total) || !(total.isAmbiguous || isTooSmall(total, amounts));
  });

  // Cash may exceed the total, while a card is charged exactly.
  const exactTenders = listTenders(amounts).filter(
    ({ label, cents }) => cents === payment?.cents && !/CASH|GIFT|DEPOSIT/.test(normalizeLabel(label)),
  );
  const largestAmount =
    totals.length === 0
      ? maxBy(
          amounts.filter(({ role, isAmbiguous }) => role !== 'tender' && !isAmbiguous),
          ({ cents }) => cents,
        )
      : undefined;
  const calculations: (Evidence | undefined)[] = [
    adjustedSubtotal && { kind: 'sum', ...adjustedSubtotal },
    payment && { kind: 'payment', ...payment },
  ];
  return [
    ...createEvidence('label', finalTotals),
    ...createEvidence('sum', sums),
    ...createEvidence('position', compact([...totals, ...sums, ...exactTenders, largestAmount])),
    ...compact(calculations).filter(({ cents }) => cents > 0),
  ];
}
