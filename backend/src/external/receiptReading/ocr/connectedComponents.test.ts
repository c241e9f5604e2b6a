import { expect, it } from 'vitest';
import { findConnectedComponents } from './connectedComponents';

/** Each digit is a pixel's probability in tenths. */
function countComponentPixels(rows: string[], threshold = 0.3): number[] {
  const probabilities = Float32Array.from(rows.join(''), (digit) => Number(digit) / 10);
  return findConnectedComponents(probabilities, 10, threshold).map((points) => points.length);
}

it('does not join text across the left and right edges', () => {
  expect(countComponentPixels(['9999099999', '9999099999', '9999099999', '9999099999'])).toEqual([20, 16]);
});

it('drops a speck', () => {
  expect(countComponentPixels(['0099000000', '0099000000'])).toEqual([]);
});

it('separates touching lines at a higher threshold', () => {
  const rows = ['9999999999', '9999999999', '0000550000', '9999999999', '9999999999'];

  expect(countComponentPixels(rows, 0.3)).toEqual([42]);
  expect(countComponentPixels(rows, 0.6)).toEqual([20, 20]);
});
