import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatMoney } from './formatting';
import { MAX_AMOUNT_CENTS } from './money';
import { parseDecimal, parseMoney } from './numberParsing';

describe('parseMoney', () => {
  it.each([
    ['1,250', 125_000],
    ['$1,250.5', 125_050],
    ['.5', 50],
    ['5.', 500],
    ['19.99', 1999],
    ['007', 700],
    [' $ 84.37 ', 8437],
    ['84.37$', 8437],
    ['+$1,500', 150_000],
    ['-0', 0],
  ])('reads "%s" as %i cents', (text, expected) => {
    expect(parseMoney(text)).toBe(expected);
  });

  it.each(['-75', '(75.00)', '($75)', '$(75)', '-$75', '$-75', '- 75', '−75', '–75', '75.00-'])(
    'reads "%s" as negative',
    (text) => {
      expect(parseMoney(text)).toBe(-7500);
    },
  );

  it.each(['12,50', '1.250', '1.250,00', '0,250', '1,2500', '1 250', '1.2.3', '--5', '(-5)', '-+5', '5-6'])(
    'refuses the ambiguous "%s"',
    (text) => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  it.each(['', ' ', '$', '.', '-', '(5', 'ten', '1e3', '0x10', 'Infinity', '5%'])(
    'refuses the malformed "%s"',
    (text) => {
      expect(parseMoney(text)).toBeNull();
    },
  );

  it('refuses an amount beyond the safe integer range', () => {
    expect(parseMoney('9'.repeat(20))).toBeNull();
  });

  it('reads back every formatted amount', () => {
    const amounts = fc.integer({ min: -MAX_AMOUNT_CENTS, max: MAX_AMOUNT_CENTS });
    fc.assert(
      fc.property(amounts, (cents) => {
        expect(parseMoney(formatMoney(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  });
});

describe('parseDecimal', () => {
  it.each([
    ['2,400', 2400],
    ['7.5', 7.5],
    ['.25', 0.25],
    [' 12.35 % ', 12.35],
    ['-3', -3],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', '%', '7,5', '1.005', '1/2', '7:30', '$5'])('refuses "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});
