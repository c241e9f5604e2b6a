import { deburr } from 'es-toolkit';
import { calculateEditDistance, calculateSubstringDistance } from '../editDistance';

// A shorter name also occurs inside other names and words: "Ace" in "Ace Drywall", "Lowe's" in "lowest".
const MIN_DISTINCTIVE_LENGTH = 9;
const CHARACTERS_PER_ERROR = 7;
const CHARACTERS_PER_SUBSTRING_ERROR = 12;
const CHARACTERS_PER_LOGO_ERROR = 3;
const MIN_LOGO_LENGTH = 6;

/** Removes case, spaces and punctuation, and merges the characters that OCR confuses. */
export function normalizeName(name: string): string {
  return deburr(name)
    .toUpperCase()
    .replace(/^THE /, '')
    .replace(/[^A-Z\d]/g, '')
    .replace(/0/g, 'O')
    .replace(/[1L]/g, 'I');
}

/** A short first word must be exact, or "Acme Hardware" and "Wallace Hardware" would match "Ace Hardware". */
function hasFirstWord(text: string, name: string): boolean {
  const shortFirstWord = /^(?!THE )[\w&]{1,3}(?=[ '])/i.exec(name)?.[0];
  return !shortFirstWord || new RegExp(`\\b${shortFirstWord.replace('&', ' ?& ?')}`, 'i').test(text);
}

function isWithinErrorRate(text: string, name: string, charactersPerError: number): boolean {
  const pattern = normalizeName(name);
  const errorCount = calculateEditDistance(pattern, normalizeName(text));
  return pattern !== '' && errorCount <= pattern.length / charactersPerError && hasFirstWord(text, name);
}

/** True when `text` is `name` and nothing else, apart from OCR errors. */
export function isSameName(text: string, name: string): boolean {
  return isWithinErrorRate(text, name, CHARACTERS_PER_ERROR);
}

/** Like `isSameName`, with the many more errors that OCR makes in a logo's lettering. */
export function resemblesLogo(text: string, name: string): boolean {
  return normalizeName(name).length >= MIN_LOGO_LENGTH && isWithinErrorRate(text, name, CHARACTERS_PER_LOGO_ERROR);
}

/** True when `name` is distinctive and part of `text`, apart from OCR errors. */
export function containsName(text: string, name: string): boolean {
  const pattern = normalizeName(name);
  if (pattern.length < MIN_DISTINCTIVE_LENGTH) return false;
  const errorCount = calculateSubstringDistance(pattern, normalizeName(text));
  return errorCount <= pattern.length / CHARACTERS_PER_SUBSTRING_ERROR && hasFirstWord(text, name);
}
