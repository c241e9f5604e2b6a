const LINE_SEPARATORS = /\r\n|[\r\v\f\u2028\u2029]/g;
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n]|\p{Default_Ignorable_Code_Point}/gu;
const BREAKING_SPACES = /[^\S\n\u00A0]/g;
/** pdfmake wraps a word in time quadratic in its length. */
const OVERLONG_WORD_PREFIX = /\S{400}(?=\S)/gu;

/** Composes accents, and replaces the whitespace and invisible characters that would be drawn as missing glyphs. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(LINE_SEPARATORS, '\n')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(BREAKING_SPACES, ' ')
    .replace(OVERLONG_WORD_PREFIX, '$&\n');
}
