import { compact, uniqBy } from 'es-toolkit';
import type { TextLine } from '../../textLine';
import { normalizeLabel } from './amountRoles';
import type { PrintedAmount } from './printedAmounts';

interface TotalSign {
  sign: 1 | -1;
  /** False when the receipt's minus signs contradict each other. */
  isCertain: boolean;
}

// Whole lines only: nearly every sale prints these words in its return policy.
const RETURN_HEADING =
  /^(MERCHANDISE|CUSTOMER|SALES?|CASH|CHARGE)?(RETURN|REFUND|CREDIT(MEMO|NOTE|INVOICE))(RECEIPT|TRANSACTION|INVOICE|NO)?$/;
const RETURN_COPY = /^(RETURN|REFUND)(CUSTOMER|STORE)COPY$/;

function hasReturnHeading(lines: TextLine[], total: PrintedAmount): boolean {
  const labels = lines.map(({ text }) => normalizeLabel(text));
  const precedingLabels = labels.slice(0, lines.indexOf(total.line));
  return precedingLabels.some((label) => RETURN_HEADING.test(label)) || labels.some((label) => RETURN_COPY.test(label));
}

/** Tells a return from a sale. A tender's minus sign is no indication, because some stores print one on every sale. */
export function detectSign(lines: TextLine[], amounts: PrintedAmount[], total: PrintedAmount): TotalSign {
  const isLabelledAsRefund = amounts.some(
    ({ cents, role, label }) =>
      cents === total.cents &&
      role !== 'item' &&
      /(REFUND|RETURN)(?!ABLE|S|POLICY)|TOTALCREDIT$/.test(normalizeLabel(label)),
  );
  if (isLabelledAsRefund) return { sign: -1, isCertain: true };

  // An exchange has the heading too, but it has items of both signs and its total may have either.
  const isExchange =
    uniqBy(
      amounts.filter(({ role }) => role === 'item'),
      ({ isNegative }) => isNegative,
    ).length > 1;
  if (!isExchange && hasReturnHeading(lines, total)) return { sign: -1, isCertain: true };

  const summary = compact([
    amounts.find(({ role }) => role === 'subtotal'),
    amounts.find(({ role }) => role === 'tax'),
    total,
  ]);
  const isNegative = 2 * summary.filter((amount) => amount.isNegative).length >= summary.length;
  return { sign: isNegative ? -1 : 1, isCertain: isNegative === total.isNegative };
}
