import type { PrintedAmount } from './printedAmounts';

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
export function listSaleAmounts(amounts: PrintedAmount[]): PrintedAmount[] {
  const changeIndex = amounts.findIndex((amount) => amount.role === 'change' && isAfterPayment(amount, amounts));
  return changeIndex === -1 ? amounts : amounts.slice(0, changeIndex + 1);
}

/**
 * Of the amounts labelled as a total, returns those that can be the price of the whole purchase.
 * `sums` are the amounts that the lines above them add up to.
 */
export function listFinalTotals(amounts: PrintedAmount[], sums: PrintedAmount[], paidCents?: number): PrintedAmount[] {
  const finalSum = sums.findLast(
    ({ role, cents, isAmbiguous }) => (role === 'total' && !isAmbiguous) || cents === paidCents,
  );
  return amounts.filter((amount, index) => {
    if (amount.role !== 'total') return false;
    if (amount.cents === finalSum?.cents) return true;
    if (finalSum && index < amounts.indexOf(finalSum)) return false;
    if (isAfterPayment(amount, amounts) || isIntermediate(amount, amounts)) return false;
    if (amount.cents === paidCents || sums.includes(amount)) return true;
    return !amount.isAmbiguous && !isTooSmall(amount, amounts);
  });
}
