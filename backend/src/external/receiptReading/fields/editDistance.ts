import { range } from 'es-toolkit';

/** Levenshtein's recurrence. `firstRow[index]` is the cost of starting the match at that index of `text`. */
function calculateLastRow(pattern: string, text: string, firstRow: number[]): number[] {
  let row = firstRow;
  for (const patternCharacter of pattern) {
    let diagonal = Infinity;
    let left = Infinity;
    row = row.map((above, index) => {
      left = Math.min(above + 1, left + 1, diagonal + (text[index - 1] === patternCharacter ? 0 : 1));
      diagonal = above;
      return left;
    });
  }
  return row;
}

/** Counts the characters to insert, delete or replace to turn `first` into `second`. */
export function calculateEditDistance(first: string, second: string): number {
  return calculateLastRow(first, second, range(second.length + 1)).at(-1) ?? first.length;
}

/** Returns the edit distance from `pattern` to the most similar substring of `text`. */
export function calculateSubstringDistance(pattern: string, text: string): number {
  return Math.min(...calculateLastRow(pattern, text, range(text.length + 1).fill(0)));
}
