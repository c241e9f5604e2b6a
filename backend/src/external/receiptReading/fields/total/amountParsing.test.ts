import { expect, it } from 'vitest';
import { parseAmounts } from './amountParsing';

it.each([
  ['TOTAL $84.37', 8437],
  ['TOTAL84.37', 8437],
  ['TOTAL.......84.37', 8437],
  ['TOTAL 84. 37', 8437],
  ['TOTAL 84,37', 8437],
  ['TOTAL 1,328.24', 132_824],
  ['TOTAL 1.328.24', 132_824],
  ['TOTAL 1O.5O', 1050],
  ['TAX .63', 63],
  ['TAX 1 8.25 % 6.25', 625],
])('reads "%s" as %i cents', (text, cents) => {
  expect(parseAmounts(text)).toMatchObject([{ cents, isNegative: false, isAmbiguous: false }]);
});

it.each(['-63.25', '-$63.25', '- $63.25', '$-63.25', '63.25-', '(63.25)', '($63.25)', '63.25 CR'])(
  'reads "%s" as negative',
  (text) => {
    expect(parseAmounts(`TOTAL ${text}`)).toMatchObject([{ cents: 6325, isNegative: true }]);
  },
);

it.each(['TOTAL------84.37', 'TOTAL - 84.37'])('does not take the separator in "%s" for a minus sign', (text) => {
  expect(parseAmounts(text)).toMatchObject([{ cents: 8437, isNegative: false }]);
});

it.each(['512.555.0142', '01.08.27', 'RATE 8.25%', 'OPEN 7.30 AM', '3.785 L'])('finds no amount in "%s"', (text) => {
  expect(parseAmounts(text)).toEqual([]);
});

it('marks an amount without its decimal point as ambiguous', () => {
  expect(parseAmounts('TOTAL 84 37')).toMatchObject([{ cents: 8437, isAmbiguous: true }]);
});

it('labels each amount of side-by-side columns separately', () => {
  expect(parseAmounts('DEPOSIT 100.00 TOTAL 523.10').map(({ label }) => label.trim())).toEqual(['DEPOSIT', 'TOTAL']);
});

it('takes the label from after a leading amount', () => {
  expect(parseAmounts('26.60 TOTAL PURCHASE')[0]?.label.trim()).toBe('TOTAL PURCHASE');
});
