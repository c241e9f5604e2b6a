import { windowed } from 'es-toolkit';
import type { TextLine } from '../../textLine';
import { cleanName, hasBusinessWord, parseDomainName } from './headerText';
import { containsName, isSameName, resemblesLogo } from './nameMatching';
import { STORE_CHAINS, type StoreChain } from './storeChains';

const MAX_LOGO_CONFIDENCE = 0.88;

/** Returns the chain that the earliest text names. Logos and slogans wrap, so adjacent texts are also joined. */
function findChain(texts: string[], isMatch: (text: string, name: string) => boolean): StoreChain | undefined {
  for (const text of [...texts, ...windowed(texts, 2).map((pair) => pair.join(' '))]) {
    const chain = STORE_CHAINS.find(({ name, aliases }) => [name, ...aliases].some((alias) => isMatch(text, alias)));
    if (chain) return chain;
  }
  return undefined;
}

/** Finds a chain by its name, slogan or website. */
export function findMentionedChain(lines: TextLine[]): StoreChain | undefined {
  const texts = lines.map(({ text }) => parseDomainName(text) ?? cleanName(text));
  return findChain(texts, (text, name) => isSameName(text, name) || containsName(text, name));
}

/** Also accepts a name followed by the branch, as in "MENARDS - EAU CLAIRE", and a partly legible logo. */
export function findHeaderChain(header: TextLine[]): StoreChain | undefined {
  // "Target Drywall" and "Parker Lumber" are other businesses than Target and Carter Lumber.
  const otherLines = header.filter(({ text }) => !hasBusinessWord(text));
  const firstWords = otherLines.map(({ text }) => /^[\w']{4,}/.exec(cleanName(text))?.[0] ?? '');
  const logoTexts = otherLines.filter(({ confidence }) => confidence < MAX_LOGO_CONFIDENCE).map(({ text }) => text);
  return findMentionedChain(header) ?? findChain(firstWords, isSameName) ?? findChain(logoTexts, resemblesLogo);
}
