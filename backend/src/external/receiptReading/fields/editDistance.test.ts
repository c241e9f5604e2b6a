import { expect, it } from 'vitest';
import { calculateEditDistance, calculateSubstringDistance } from './editDistance';

it.each([
  ['kitten', 'sitting', 3],
  ['', 'tax', 3],
  ['tax', '', 3],
  ['total', 'total', 0],
])('turns "%s" into "%s" in %i edits', (first, second, editCount) => {
  expect(calculateEditDistance(first, second)).toBe(editCount);
});

it('does not count the text around the most similar substring', () => {
  expect(calculateSubstringDistance('DEPOT', 'HOMEDEP0TCOM')).toBe(1);
});
