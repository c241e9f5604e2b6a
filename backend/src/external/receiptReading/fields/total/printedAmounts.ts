import { sumBy } from 'es-toolkit';
import type { TextLine } from '../../textLine';
import { parseAmounts, type ParsedAmount } from './amountParsing';
import { classifyLabel, normalizeLabel, type AmountRole } from './amountRoles';

export interface PrintedAmount extends ParsedAmount {
  role: AmountRole;
  line: TextLine;
}

const MAX_DETACHED_LABEL_LENGTH = 20;
const TIP_SUGGESTION = /^(?=.*%).*(TIP|GRATUITY.*TOTAL)/i;

/** Suggested tips follow the total, and each may have a total of its own. */
function removeTipSuggestions(amounts: PrintedAmount[]): PrintedAmount[] {
  const totalIndex = amounts.findIndex(({ role }) => role === 'total');
  const startIndex = amounts.findIndex(({ line }, index) => index > totalIndex && TIP_SUGGESTION.test(line.text));
  if (totalIndex === -1 || startIndex === -1) return amounts;
  return amounts.filter(({ role }, index) => index < startIndex || role === 'tender' || role === 'change');
}

/** A label on a line of its own names the amount on the adjacent line. */
function getDetachedLabel(line: TextLine | undefined): string | undefined {
  if (!line || line.text.length > MAX_DETACHED_LABEL_LENGTH || /\d\d/.test(line.text)) return undefined;
  return classifyLabel(line.text) === 'item' ? undefined : line.text;
}

/** Invoices print "SUBTOTAL  TAX  TOTAL" as column headings, with the amounts in one row below. */
function isInvoiceFooter(amounts: ParsedAmount[], heading: TextLine | undefined): boolean {
  const isLastTheSum = sumBy(amounts.slice(0, -1), ({ cents }) => cents) === amounts.at(-1)?.cents;
  return amounts.length >= 3 && isLastTheSum && /TAX.*(TOTAL|DUE)/.test(normalizeLabel(heading?.text ?? ''));
}

/** Of adjacent amounts, such as a unit price and an extended price, keeps the last, with the label of the first. */
function collapseColumns(amounts: ParsedAmount[]): ParsedAmount[] {
  const collapsedAmounts: ParsedAmount[] = [];
  for (const amount of amounts) {
    const previousColumn = amount.isAmbiguous ? collapsedAmounts.pop() : undefined;
    collapsedAmounts.push({ ...amount, label: previousColumn?.label ?? amount.label });
  }
  return collapsedAmounts;
}

function labelAmounts(line: TextLine, previousLine?: TextLine, nextLine?: TextLine): ParsedAmount[] {
  const amounts = parseAmounts(line.text);
  if (/[A-Z]{3}/i.test(line.text.replace('USD', ''))) return collapseColumns(amounts);

  if (isInvoiceFooter(amounts, previousLine)) {
    const labels = ['SUBTOTAL', ...amounts.slice(2).map(() => 'FEE'), 'TOTAL'];
    return amounts.map((amount, index) => ({ ...amount, label: labels[index] ?? '', isAmbiguous: false }));
  }
  const label = getDetachedLabel(previousLine) ?? getDetachedLabel(nextLine);
  return collapseColumns(amounts).map((amount) => ({ ...amount, label: label ?? amount.label }));
}

/** Returns the amounts that belong to the purchase, in reading order. */
export function listPrintedAmounts(lines: TextLine[]): PrintedAmount[] {
  const amounts = lines.flatMap((line, index) =>
    labelAmounts(line, lines[index - 1], lines[index + 1]).map((amount) => ({
      ...amount,
      role: classifyLabel(amount.label),
      line,
    })),
  );
  return removeTipSuggestions(amounts.filter(({ role, cents }) => role !== 'information' && cents > 0));
}
