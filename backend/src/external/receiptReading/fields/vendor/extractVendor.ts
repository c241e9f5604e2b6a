import { compact, minBy } from 'es-toolkit';
import type { TextLine } from '../../textLine';
import { calculateEditDistance } from '../editDistance';
import { listPrintedAmounts } from '../total/printedAmounts';
import { findHeaderChain, findMentionedChain } from './chainMatching';
import { findHeaderName, listHeaderLines } from './headerName';
import { cleanName, countDistinctiveWords, hasBusinessWord } from './headerText';
import { containsName, isSameName, normalizeName } from './nameMatching';

// An independent store names the brand that it carries: "Authorized Benjamin Moore retailer".
const BRAND_MENTION = /AUTHORIZED|RETAILER|DEALER|FEATURING/i;

/** The items are excluded, because one store sells another's brand. */
function listFooterLines(lines: TextLine[]): TextLine[] {
  const total = listPrintedAmounts(lines).find(({ role }) => role === 'total');
  return total ? lines.slice(lines.indexOf(total.line) + 1) : [];
}

function findKnownVendor(printedName: string, knownVendors: string[]): string | undefined {
  const matches = knownVendors.filter(
    (vendor) =>
      isSameName(printedName, vendor) || (countDistinctiveWords(vendor) > 0 && containsName(printedName, vendor)),
  );
  return minBy(matches, (vendor) => calculateEditDistance(normalizeName(printedName), normalizeName(vendor)));
}

function findFirstKnownVendor(printedNames: string[], knownVendors: string[]): string | undefined {
  return compact(printedNames.map((name) => findKnownVendor(name, knownVendors)))[0];
}

/** Identifies a chain, or else takes the name from the header. Either is spelled as in `knownVendors` if it is there. */
export function extractVendor(lines: TextLine[], knownVendors: string[]): string | null {
  const storeLines = lines.filter(({ text }) => !BRAND_MENTION.test(text));
  const header = listHeaderLines(storeLines);
  const headerName = findHeaderName(storeLines);
  const footer = headerName && hasBusinessWord(headerName) ? [] : listFooterLines(storeLines);

  const chain = findHeaderChain(header) ?? findMentionedChain(footer);
  if (chain) return findFirstKnownVendor([chain.name, ...chain.aliases], knownVendors) ?? chain.name;

  const printedNames = compact([headerName, ...header.map(({ text }) => cleanName(text))]);
  return findFirstKnownVendor(printedNames, knownVendors) ?? headerName;
}
