import { describe, expect, it } from 'vitest';
import { createTextLines, type LineInput } from '../../../../../test/createTextLines';
import { extractVendor } from './extractVendor';

const BODY = ['1200 MAIN ST', 'AUSTIN, TX 78701', '(512) 555-0142', 'PRIMER 78.12', 'TOTAL 84.37'];

function readVendor(lines: LineInput[], knownVendors: string[] = []) {
  return extractVendor(createTextLines(lines), knownVendors);
}

describe('a chain', () => {
  it.each<[LineInput[], string]>([
    [['SHERWIN-WILL1AMS'], 'Sherwin-Williams'],
    [["LOWE'S HOME CENTERS, LLC"], "Lowe's"],
    [['How doers', 'get more done.'], 'The Home Depot'],
    [['MENARDS - EAU CLAIRE'], 'Menards'],
    [['THANK YOU FOR SHOPPING AT', 'WESTLAKE ACE HARDWARE'], 'Ace Hardware'],
    [['PPG PAINTS #8123'], 'PPG Paints'],
    [['Benjamin Moore'], 'Benjamin Moore'],
    [[{ text: 'NENAROS', confidence: 0.7 }], 'Menards'],
  ])('is recognized from the header %j', (header, expectedVendor) => {
    expect(readVendor([...header, ...BODY])).toBe(expectedVendor);
  });

  it('is recognized from its website in the footer', () => {
    expect(readVendor([...BODY, 'www.homedepot.com/survey'])).toBe('The Home Depot');
  });

  it.each(['Acme Hardware', 'Wallace Hardware', 'Target Drywall', 'Parker Lumber'])(
    'is not confused with %s',
    (name) => {
      expect(readVendor([name, ...BODY])).toBe(name);
    },
  );

  it("is not taken from an item's brand", () => {
    expect(readVendor(["Hanley's", 'BENJAMIN MOORE REGAL 78.12', 'TOTAL 84.37'])).toBe("Hanley's");
  });

  it('is not taken from the brand that a dealer advertises', () => {
    expect(readVendor(['Hanley Paint', 'Authorized Benjamin Moore Retailer', ...BODY])).toBe('Hanley Paint');
  });
});

describe('an independent store', () => {
  it.each(
    Object.entries({
      'below a survey offer': ['Tell us how we did', 'for a chance to win', 'RIVERSIDE LUMBER'],
      'above a slogan': ['RIVERSIDE LUMBER', 'Quality Since 1952'],
      'on two lines': ['RIVERSIDE', 'LUMBER'],
      'from the plain print below its logo': [
        { text: 'RIVER SIDE LUMBER', fontSize: 90 },
        'BUILT TO LAST',
        'RIVERSIDE LUMBER',
      ],
      'in a greeting': ['** Welcome to RIVERSIDE LUMBER **'],
      'before a store number': ['RIVERSIDE LUMBER #12'],
      "beside an invoice's title": ['RIVERSIDE LUMBER INVOICE'],
      'with a digit for a letter': ['R1VERSIDE LUMBER'],
    }),
  )('has its name read %s', (_name, header) => {
    expect(readVendor([...header, ...BODY])).toBe('RIVERSIDE LUMBER');
  });

  it('is named after its website when the logo is illegible', () => {
    expect(readVendor(['www.hanleypaint.com', ...BODY])).toBe('hanleypaint');
  });

  it('is null when only the address is legible', () => {
    expect(readVendor(BODY)).toBeNull();
  });
});

describe('a known vendor', () => {
  it('corrects a misread name', () => {
    expect(readVendor(['RIVERSIOE LUNBER', ...BODY], ['Hillside Lumber', 'Riverside Lumber'])).toBe('Riverside Lumber');
  });

  it("replaces a chain's usual spelling", () => {
    expect(readVendor(['THE HOME DEPOT', ...BODY], ['Home Depot'])).toBe('Home Depot');
  });

  it('does not match when it is only a general word of the name', () => {
    expect(readVendor(['HILL BUILDING MATERIALS', ...BODY], ['Materials'])).toBe('HILL BUILDING MATERIALS');
  });
});
