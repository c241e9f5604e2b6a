import { expect, it } from 'vitest';
import { createTextLines } from '../../../../test/createTextLines';
import { extractPurchaseDate } from './extractPurchaseDate';

function readDate(lines: string[]) {
  return extractPurchaseDate(createTextLines(lines));
}

it.each([
  '01/08/27',
  '1/8/2027',
  '01-08-27',
  '2027-01-08',
  'January 8, 2027',
  "Jan08'27",
  '08-Jan-2027',
  '6542 00002 41177 01/08/27 07:14 AM',
  '1/8/20277:14 AM',
])('reads "%s" as January 8', (text) => {
  expect(readDate([text])).toBe('2027-01-08');
});

it.each(
  Object.entries({
    'the end of the return period': ['01/08/27', 'POLICY ID DAYS POLICY EXPIRES ON', 'A 1 90 04/08/2027'],
    "an invoice's due date": ['INVOICE DATE 01/08/27 DUE DATE 02/10/27'],
    'a date without a time of day': ['01/08/27 07:14', 'DRAWING HELD 03/01/27'],
  }),
)('prefers the purchase date to %s', (_name, lines) => {
  expect(readDate(lines)).toBe('2027-01-08');
});

it.each(
  Object.entries({
    'a date that does not exist': ['02/30/27'],
    'a day-first date': ['24/01/2027'],
    'two equally likely dates': ['01/08/27', '01/09/27'],
    'only a return deadline': ['LAST VALID RETURN DATE IS:', '04/08/27'],
    'a phone number': ['1-800-555-0142'],
  }),
)('returns null for %s', (_name, lines) => {
  expect(readDate(lines)).toBeNull();
});
