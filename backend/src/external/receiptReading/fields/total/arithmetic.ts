import { sumBy, takeWhile, uniqBy } from 'es-toolkit';
import type { AmountRole } from './amountRoles';
import type { PrintedAmount } from './printedAmounts';

/** A value for the total, worked out from other amounts on the receipt. */
export interface Calculation {
  cents: number;
  operands: PrintedAmount[];
}

const ADJUSTMENT_ROLES: AmountRole[] = ['tax', 'fee', 'discount', 'rounding'];
// More terms would give so many combinations that a misread total could match one by chance.
const MAX_TERM_COUNT = 6;
const MAX_ROUNDING_CENTS = 5;

function isAdjustment({ role }: PrintedAmount): boolean {
  return ADJUSTMENT_ROLES.includes(role);
}

function isSummary({ role }: PrintedAmount): boolean {
  return role === 'subtotal' || role === 'total';
}

function getSignedCents({ role, cents, isNegative }: PrintedAmount): number {
  const isSubtracted = role === 'discount' || (isNegative && (role === 'item' || role === 'rounding'));
  return isSubtracted ? -cents : cents;
}

/** Any term may be left out, because receipts also print tax breakdowns and savings that are already applied. */
function listContributions(term: PrintedAmount, isBelowTotal: boolean): number[] {
  // An unknown label below a total is most often a tender, and what remains after it is not the total.
  const isPayment = term.role === 'tender' || term.role === 'change' || (term.role === 'item' && isBelowTotal);
  const isRounding = term.role === 'rounding' || (term.role === 'item' && term.cents <= MAX_ROUNDING_CENTS);
  if (isPayment && !isRounding) return [0];
  return isRounding || term.role === 'item' ? [0, term.cents, -term.cents] : [0, getSignedCents(term)];
}

function canSumTo(targetCents: number, base: PrintedAmount, terms: PrintedAmount[]): boolean {
  if (base.cents === targetCents) return base.role === 'subtotal' && terms.length === 0;
  // An unlabelled amount directly above the tax is a subtotal whose label was misread.
  if (!isSummary(base) && terms[0]?.role !== 'tax') return false;

  let possibleSums = [base.cents];
  let isBelowTotal = base.role === 'total';
  for (const term of terms) {
    const contributions = listContributions(term, isBelowTotal);
    possibleSums = possibleSums.flatMap((sum) => contributions.map((cents) => sum + cents));
    isBelowTotal ||= term.role === 'total';
  }
  return possibleSums.includes(targetCents);
}

/** True when `target` equals a subtotal plus the tax, fees and discounts below it, or the sum of all the items. */
export function isSumOfPrecedingAmounts(target: PrintedAmount, amounts: PrintedAmount[]): boolean {
  const precedingAmounts = amounts.slice(0, amounts.indexOf(target));
  const nearbyAmounts = precedingAmounts.slice(-MAX_TERM_COUNT - 1);
  if (nearbyAmounts.some((base, index) => canSumTo(target.cents, base, nearbyAmounts.slice(index + 1)))) return true;

  const charges = precedingAmounts.filter((amount) => amount.role === 'item' || isAdjustment(amount));
  return target.role === 'total' && sumBy(charges, getSignedCents) === target.cents;
}

/** Adds the last subtotal that has adjustments below it, and those adjustments. */
export function calculateAdjustedSubtotal(amounts: PrintedAmount[]): Calculation | undefined {
  const operands = amounts
    .filter(({ role }) => role === 'subtotal')
    .map((subtotal) => [subtotal, ...takeWhile(amounts.slice(amounts.indexOf(subtotal) + 1), isAdjustment)])
    .findLast((group) => group.length > 1);
  return operands && { cents: sumBy(operands, getSignedCents), operands };
}

/** An item's name can resemble a tender ("MASTER LOCK"), so tenders count only below the first subtotal or total. */
export function listTenders(amounts: PrintedAmount[]): PrintedAmount[] {
  return amounts.slice(amounts.findIndex(isSummary) + 1).filter(({ role }) => role === 'tender');
}

/**
 * Returns each possible value of the tenders less the change, likeliest first. Several tenders may be a split
 * payment, or the same payment repeated on the card slip.
 */
export function calculatePayments(amounts: PrintedAmount[]): Calculation[] {
  const tenders = listTenders(amounts);
  const [firstTender] = tenders;
  if (!firstTender) return [];

  const change = amounts.slice(amounts.indexOf(firstTender)).find(({ role }) => role === 'change');
  const tenderGroups = [
    uniqBy(tenders, ({ cents }) => cents),
    ...tenders.map((_, index) => tenders.slice(0, index + 1)),
    ...tenders.map((tender) => [tender]),
  ];
  return tenderGroups.map((group) => {
    const tenderedCents = sumBy(group, ({ cents }) => cents);
    return change
      ? { cents: tenderedCents - change.cents, operands: [...group, change] }
      : { cents: tenderedCents, operands: group };
  });
}
