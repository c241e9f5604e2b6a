import { describe, expect, it } from 'vitest';
import { findPeriodType, getAdjacentPeriod, getLastWeek, getPeriod } from './payPeriods';

const MONDAY = 1;

describe('getPeriod', () => {
  it.each([
    ['twoWeeks', '2027-01-08', '2026-12-28', '2027-01-10'],
    ['halfMonth', '2027-01-15', '2027-01-01', '2027-01-15'],
    ['halfMonth', '2028-02-16', '2028-02-16', '2028-02-29'],
    ['month', '2026-12-31', '2026-12-01', '2026-12-31'],
    ['year', '2027-06-30', '2027-01-01', '2027-12-31'],
  ] as const)('the %s of %s runs from %s to %s', (type, date, from, to) => {
    expect(getPeriod(type, date, MONDAY)).toEqual({ from, to });
  });
});

it('last week follows the company’s first weekday', () => {
  expect(getLastWeek('2027-01-08', 0)).toEqual({ from: '2026-12-27', to: '2027-01-02' });
});

it('seven days that are not a company week have no type', () => {
  expect(findPeriodType({ from: '2027-01-05', to: '2027-01-11' }, MONDAY)).toBeUndefined();
});

describe('getAdjacentPeriod', () => {
  it.each([
    ['two weeks', ['2026-12-28', '2027-01-10'], ['2027-01-11', '2027-01-24']],
    ['half a month', ['2027-01-16', '2027-01-31'], ['2027-02-01', '2027-02-15']],
    ['a month', ['2027-01-01', '2027-01-31'], ['2027-02-01', '2027-02-28']],
    ['other dates', ['2027-01-05', '2027-01-07'], ['2027-01-08', '2027-01-10']],
  ])('steps %s in both directions', (_name, ...dates) => {
    const [earlier, later] = dates.map(([from, to]) => ({ from, to }));

    expect(getAdjacentPeriod(earlier, 1, MONDAY)).toEqual(later);
    expect(getAdjacentPeriod(later, -1, MONDAY)).toEqual(earlier);
  });
});
