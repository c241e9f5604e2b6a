import { isNotNil, maxBy, median, takeWhile } from 'es-toolkit';
import type { TextLine } from '../../textLine';
import { parseAmounts } from '../total/amountParsing';
import { canBeName, cleanName, countDistinctiveWords, hasBusinessWord, isAddress, parseDomainName } from './headerText';
import { normalizeName } from './nameMatching';

const MAX_HEADER_LINE_COUNT = 12;
const MIN_NAME_CONFIDENCE = 0.75;
const MAX_RELATIVE_FONT_SIZE = 2;
const SCORE_WEIGHTS = {
  confidence: 8,
  businessWord: 1,
  generic: -1.5,
  repetition: 0.5,
  aboveAddress: 0.7,
  belowAddress: -1.5,
  lineIndex: -0.3,
};

const CUSTOMER_SECTION = /\b(SOLD|BILL|SHIP) ?TO\b/i;

/** The header ends at the first price, or where an invoice names its customer. */
export function listHeaderLines(lines: TextLine[]): TextLine[] {
  const hasPrice = (text: string): boolean =>
    parseAmounts(text).some(({ isAmbiguous }) => !isAmbiguous) && /[A-Z]{3}/i.test(text);
  return takeWhile(
    lines.slice(0, MAX_HEADER_LINE_COUNT),
    ({ text }) => !hasPrice(text) && !CUSTOMER_SECTION.test(text),
  );
}

/** Returns the index of the address's first line, or Infinity when there is no address. */
function findAddressIndex(header: TextLine[]): number {
  const index = header.findIndex(({ text }) => isAddress(text));
  if (index === -1) return Infinity;
  const isBelowStreetNumber = index > 1 && /^\d+ [A-Z]/.test(header[index - 1]?.text ?? '');
  return isBelowStreetNumber ? index - 1 : index;
}

/** A store's name tends to be large, near the top, directly above the address, and repeated in the footer. */
function scoreLine(line: TextLine, lines: TextLine[], addressIndex: number): number {
  const name = cleanName(line.text);
  const lineIndex = lines.indexOf(line);
  const isRepeated = lines.slice(lineIndex + 3).some(({ text }) => normalizeName(text).includes(normalizeName(name)));
  return (
    Math.min(line.fontSize / median(lines.map(({ fontSize }) => fontSize)), MAX_RELATIVE_FONT_SIZE) +
    SCORE_WEIGHTS.confidence * line.confidence +
    SCORE_WEIGHTS.businessWord * Number(hasBusinessWord(name)) +
    SCORE_WEIGHTS.generic * Number(countDistinctiveWords(name) === 0) +
    SCORE_WEIGHTS.repetition * Number(isRepeated) +
    SCORE_WEIGHTS.aboveAddress * Number(lineIndex === addressIndex - 1) +
    SCORE_WEIGHTS.belowAddress * Number(lineIndex > addressIndex) +
    SCORE_WEIGHTS.lineIndex * lineIndex
  );
}

function isNameLine(line: TextLine): boolean {
  return line.confidence >= MIN_NAME_CONFIDENCE && !line.text.startsWith('(') && canBeName(cleanName(line.text));
}

/** True when one name wraps over both lines, as in "RIVERSIDE" above "LUMBER CO". */
function isWrappedName(upperLine: TextLine, lowerLine: TextLine): boolean {
  const upperText = cleanName(upperLine.text);
  const lowerText = cleanName(lowerLine.text);
  if (!isNameLine(upperLine) || !isNameLine(lowerLine)) return false;
  if (normalizeName(lowerText).includes(normalizeName(upperText))) return false;
  if (upperText.endsWith('&') || lowerText.startsWith('&')) return true;
  return hasBusinessWord(lowerText) && countDistinctiveWords(lowerText) <= 1 && !/\d$/.test(upperText);
}

/** Returns the header text that is most likely the store's name, as printed. */
export function findHeaderName(lines: TextLine[]): string | null {
  const header = listHeaderLines(lines);
  const addressIndex = findAddressIndex(header);
  const possibleLines = header.filter(
    (line, index) => isNameLine(line) && (index < addressIndex || hasBusinessWord(line.text)),
  );
  const bestLine = maxBy(possibleLines, (line) => scoreLine(line, lines, addressIndex));
  // Below an illegible logo, the store's website still names it. An email address may name only its provider.
  if (!bestLine)
    return header.map(({ text }) => (text.includes('@') ? undefined : parseDomainName(text))).find(isNotNil) ?? null;

  // A logo is often repeated in plain print, which gives the whole name on one line.
  const bestName = normalizeName(cleanName(bestLine.text));
  const [, repeatedLine] = possibleLines.filter(({ text }) => normalizeName(text).includes(bestName));
  if (repeatedLine) return cleanName(repeatedLine.text);

  const previousLine = header[header.indexOf(bestLine) - 1];
  const nextLine = header[header.indexOf(bestLine) + 1];
  const nameLines = [bestLine];
  if (previousLine && isWrappedName(previousLine, bestLine)) nameLines.unshift(previousLine);
  if (nextLine && isWrappedName(bestLine, nextLine)) nameLines.push(nextLine);
  return nameLines.map(({ text }) => cleanName(text)).join(' ');
}
