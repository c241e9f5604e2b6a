import type { LocalDate } from '@finish-tally/core/calendar';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { TextLine } from '../textLine';

interface PrintedDate {
  date: LocalDate;
  /** A time of day or a "date" label marks the date of the transaction. */
  isTransactionDate: boolean;
}

const MONTH_NAMES = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const MONTH_NAME = `(?<![A-Z])(?<month>${MONTH_NAMES.join('|')})(?:UARY|RUARY|CH|IL|E|Y|UST|T|TEMBER|OBER|EMBER)?`;
// OCR may drop the space between the year and the time of day.
const YEAR = String.raw`(?:20)?(?<year>\d\d)(?=$|[^\d:/-]|\d\d?:\d\d)`;
const DATE_FORMATS = [
  String.raw`(?<![\d/-])(?<month>\d\d?)(?<separator>[/.-])(?<day>\d\d?)\k<separator>${YEAR}`,
  String.raw`(?<![\d/-])20(?<year>\d\d)[/-](?<month>\d\d)[/-](?<day>\d\d)`,
  String.raw`${MONTH_NAME}[ .]*(?<day>\d\d?)[ ,.']+${YEAR}`,
  String.raw`(?<![\d:])(?<day>\d\d?)[ -]?${MONTH_NAME}[ ,-]*${YEAR}`,
].map((source) => new RegExp(source, 'g'));

const OTHER_DATE_LABEL =
  /EXP(?!RESS)|VALID|POLICY|RETURN.*BY|DUE|UNTIL|THRU|THROUGH|BEFORE|ENDS|SINCE|AS ?OF|PAID ?BY|DELIVER|SHIP/;
const TIME_OF_DAY = /\d:\d\d/;
const localDateSchema = z.iso.date();

function formatDate({ year = '', month = '', day = '' }: Record<string, string>): string {
  const monthNumber = MONTH_NAMES.includes(month) ? String(MONTH_NAMES.indexOf(month) + 1) : month;
  return `20${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function parseDates(text: string, previousText: string): PrintedDate[] {
  const matches = DATE_FORMATS.map((format) => [...text.matchAll(format)]).find((found) => found.length > 0) ?? [];
  return matches.flatMap((match, index) => {
    const precedingText = text.slice(0, match.index);
    const hasTime = index === 0 && TIME_OF_DAY.test(text);
    const isBelowLabel = !hasTime && !/[A-Z]{3}/.test(precedingText) && !/\d[./]\d/.test(previousText);
    const label = isBelowLabel ? previousText : precedingText;
    const date = formatDate(match.groups ?? {});
    if (OTHER_DATE_LABEL.test(label) || !localDateSchema.safeParse(date).success) return [];
    return [{ date, isTransactionDate: hasTime || label.includes('DATE') }];
  });
}

/** Reads numeric dates month first. Returns null when there is no date, or several that are equally likely. */
export function extractPurchaseDate(lines: TextLine[]): LocalDate | null {
  const texts = lines.map(({ text }) => text.toUpperCase());
  const printedDates = texts.flatMap((text, index) => parseDates(text, texts[index - 1] ?? ''));
  const transactionDates = printedDates.filter(({ isTransactionDate }) => isTransactionDate);
  const [date, otherDate] = uniq(
    (transactionDates.length > 0 ? transactionDates : printedDates).map((printed) => printed.date),
  );
  return date && !otherDate ? date : null;
}
