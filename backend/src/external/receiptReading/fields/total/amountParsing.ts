export interface ParsedAmount {
  /** The text that names the amount. */
  label: string;
  /** The magnitude. OCR drops and invents minus signs, so the sign is decided separately. */
  cents: number;
  isNegative: boolean;
  /** True for the last of several adjacent amounts, or one without a legible decimal point. */
  isAmbiguous: boolean;
}

const DOLLARS = String.raw`(?<!\d[.,/]?)(?:\d{1,3}(?:(?:, ?|\.)\d{3}){1,2}|\d{1,6})`;
// Excludes the start of a longer number, a date, a percentage or a time of day.
const CENTS = String.raw`\d{2}(?!\d|[.,/-]\d| ?%| ?[AP]M\b)`;
// One minus only: a run of dashes is a leader between the label and the amount.
const PREFIX = String.raw`(?<prefix>(?<!-)-(?: ?\$ ?)?|\( ?\$? ?)?`;
const SUFFIX = String.raw`(?<suffix> ?-(?![-$\d])| ?\)| ?CR\b)?`;

const AMOUNT = new RegExp(String.raw`${PREFIX}(?<digits>(?:${DOLLARS} ?[.,] ?|(?<=^|[ $(-])\.)${CENTS})${SUFFIX}`, 'g');
const AMOUNT_WITHOUT_DECIMAL_POINT = /^(?<label>\D*)(?<digits>\d{1,5}[ :-]\d{2})$/;
const WHOLE_DOLLAR_TOTAL = /^TOTAL\W*\$ ?\d[\d,]{0,6}$/i;

function parseDigits(digits: string): number {
  return Number(digits.replace(/\D/g, ''));
}

/** Restores the digits that OCR read as similar letters, as in "1O.5O". */
function repairDigits(text: string): string {
  return text.replace(/(?<![A-Z])[\dOIl]+\.[\dOIl]{2}(?![A-Z])/gi, (token) =>
    /\d/.test(token) ? token.replace(/O/gi, '0').replace(/[Il]/gi, '1') : token,
  );
}

function parseAmountWithoutDecimalPoint(text: string): ParsedAmount[] {
  if (WHOLE_DOLLAR_TOTAL.test(text))
    return [{ label: text, cents: 100 * parseDigits(text), isNegative: false, isAmbiguous: true }];

  const { label = '', digits } = AMOUNT_WITHOUT_DECIMAL_POINT.exec(text)?.groups ?? {};
  return digits ? [{ label, cents: parseDigits(digits), isNegative: false, isAmbiguous: true }] : [];
}

/** Returns the amounts in one line of text from left to right, each labelled by the text before it. */
export function parseAmounts(lineText: string): ParsedAmount[] {
  const text = repairDigits(lineText);
  const matches = [...text.matchAll(AMOUNT)];
  if (matches.length === 0) return parseAmountWithoutDecimalPoint(text);

  return matches.map((match, index) => {
    const { prefix = '', digits = '', suffix = '' } = match.groups ?? {};
    const previousMatch = matches[index - 1];
    const precedingText = text.slice(previousMatch ? previousMatch.index + previousMatch[0].length : 0, match.index);
    const hasPrecedingLabel = /[A-Z]{3}/i.test(precedingText);
    return {
      // A lone amount may come before its label, as in "26.60 TOTAL PURCHASE".
      label: matches.length === 1 && !hasPrecedingLabel ? text.replace(match[0], ' ') : precedingText,
      cents: parseDigits(digits),
      isNegative: /-|CR|\(.*\)/.test(prefix + suffix),
      isAmbiguous: index > 0 && !hasPrecedingLabel,
    };
  });
}
