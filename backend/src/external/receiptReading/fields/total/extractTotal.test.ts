import { describe, expect, it } from 'vitest';
import { createTextLines, type LineInput } from '../../../../../test/createTextLines';
import { extractTotal } from './extractTotal';

const SALE = ['SUBTOTAL 78.12', 'SALES TAX 6.25', 'TOTAL $84.37'];

function readTotal(lines: LineInput[]) {
  return extractTotal(createTextLines(lines));
}

describe('a verified total', () => {
  it.each(
    Object.entries({
      'subtotal and tax': SALE,
      'cash less change': ['TOTAL 84.37', 'CASH 100.00', 'CHANGE 15.63'],
      'the card charge': ['TOTAL 84.37', 'VISA 84.37'],
      'a card charge on the line below its label': ['TOTAL 84.37', 'MASTERCARD', 'USD$ 84.37'],
      'split tenders': ['TOTAL 84.37', 'GIFT CARD 50.00', 'BALANCE DUE 34.37', 'VISA 34.37'],
      'the items': ['PRIMER 60.00', 'BRUSH 18.12', 'TAX 6.25', 'TOTAL 84.37'],
      'a tax-exempt subtotal': ['SUBTOTAL 84.37', 'TAX 0.00', 'TOTAL 84.37'],
      'a discount and a fee': ['SUBTOTAL 86.62', 'DISCOUNT 10.00', 'PAINTCARE FEE 1.50', 'TAX 6.25', 'TOTAL 84.37'],
      'taxes that are also summed up': [
        'SUBTOTAL 78.12',
        'STATE TAX 5.00',
        'CITY TAX 1.25',
        'TOTAL TAX 6.25',
        'TOTAL 84.37',
      ],
      'a pre-tax amount labelled TOTAL': ['TOTAL 78.12', 'TAX STATE OF WI 8% 6.25', 'TOTAL SALE 84.37'],
      'the columns of an invoice': ['TAXABLE FREIGHT SALES TAX TOTAL', '68.12 10.00 6.25 84.37'],
      'the sum and the card when its own digits are misread': [
        'SUBTOTAL 78.12',
        'TAX 6.25',
        'TOTAL 34.37',
        'VISA 84.37',
      ],
      'the sum when its decimal point is lost': ['SUBTOTAL 78.12', 'TAX 6.25', 'TOTAL 84 37'],
    }),
  )('is confirmed by %s', (_name, lines) => {
    expect(readTotal(lines)).toMatchObject({ amountCents: 8437, isAmountVerified: true });
  });

  it.each(
    Object.entries({
      'year-to-date spend': ['PRO XTRA SPEND THIS VISIT: $78.12', '2027 PRO XTRA SPEND 01/07: $12,480.55'],
      'year-to-date spend below its label': ['TOTAL PURCHASES YEAR TO DATE', '$12,480.55'],
      savings: ['TOTAL SAVINGS THIS TRIP: $112.40'],
      "a gift card's balance": ['GIFT CARD 84.37', 'CARD BALANCE 115.63'],
      'a bare balance after the payment': ['GIFT CARD 84.37', 'BALANCE 115.63'],
      'a deposit and the remainder': ['DEPOSIT 50.00', 'AMOUNT DUE 34.37'],
      'the account balance': ['PREVIOUS BALANCE 1,200.00', 'NEW BALANCE 1,284.37'],
      'cash back': ['DEBIT TEND 104.37', 'CHANGE DUE 20.00', '104.37 TOTAL PURCHASE'],
      'a tender with a minus sign': ['VISA -84.37'],
      'an unknown tender that pays a part': ['PRO PERK 20.00', 'VISA 64.37'],
      'suggested tips above their totals': ['Tip 15% 12.66', 'Total 97.03', 'Tip 18% 15.19', 'Total 99.56'],
      'suggested tips': ['18% Tip 15.19 Total 99.56'],
      'the return policy': ['RETURN POLICY DEFINITIONS', 'KEEP THIS RECEIPT FOR A', 'REFUND'],
    }),
  )('is unaffected by %s', (_name, footer) => {
    expect(readTotal([...SALE, ...footer])).toMatchObject({ amountCents: 8437, isAmountVerified: true });
  });

  it.each(['TOTAL WOOD PRIMER', 'MASTER LOCK', 'SANDING DISC', 'QUICK CHANGE BIT', 'SPRAY TIP'])(
    'is unaffected by an item named %s',
    (name) => {
      expect(readTotal([`${name} 60.00`, 'CARDBOARD 18.12', ...SALE])).toMatchObject({
        amountCents: 8437,
        isAmountVerified: true,
      });
    },
  );

  it('includes a card surcharge that is added after it', () => {
    expect(readTotal([...SALE, 'CARD SURCHARGE 2.53', 'VISA 86.90']).amountCents).toBe(8690);
  });

  it('reports the region of its own line', () => {
    expect(readTotal([...SALE, 'VISA 84.37']).amountRegion).toEqual({ left: 0, top: 0.5, width: 1, height: 0.25 });
  });
});

describe('an unverified total', () => {
  it.each(
    Object.entries({
      'it is the only amount': ['TOTAL 84.37'],
      'it is below its label': ['AMOUNT DUE', '$84.37'],
      'the tax line is missing': ['SUBTOTAL 78.12', 'TOTAL 84.37'],
      'only the card charge is legible': ['VISA 84.37'],
      'only an illegible tax contradicts it': [
        'SUBTOTAL 78.12',
        { text: 'TAX 5.25', digitConfidence: 0.5 },
        'TOTAL 84.37',
      ],
    }),
  )('is prefilled when %s', (_name, lines) => {
    expect(readTotal(lines)).toMatchObject({ amountCents: 8437, isAmountVerified: false });
  });
});

describe('a blank total', () => {
  it.each<[string, LineInput[], number[]]>([
    ['the sum differs in one digit', ['SUBTOTAL 78.12', 'TAX 6.25', 'TOTAL 84.87'], [8487, 8437]],
    ['two totals disagree', ['TOTAL 84.37', 'AMOUNT DUE 91.20'], [8437, 9120]],
    ['its digits are illegible', [{ text: 'TOTAL 84.37', digitConfidence: 0.5 }], [8437]],
    ['the photo ends above it', ['SUBTOTAL 78.12', 'TAX 6.25'], [8437, 7812]],
    ['the tax is next to its label', ['SUBTOTAL 78.12', 'TOTAL 6.25'], [625]],
    ['it has no cents', ['TOTAL $84'], [8400]],
    ['only the cash is legible', ['CASH 100.00'], [10_000]],
    ['there is no text', [], []],
  ])('offers the candidates when %s', (_name, lines, candidateAmountsCents) => {
    expect(readTotal(lines)).toMatchObject({ amountCents: null, isAmountVerified: false, candidateAmountsCents });
  });

  it('is preferred to a sum in which "$" was read as 8', () => {
    const lines = [
      { text: 'SUBTOTAL 878.12', digitConfidence: 0.8 },
      'TAX 6.25',
      'TOTAL 84.37',
      { text: 'VISA 884.37', digitConfidence: 0.8 },
    ];

    expect(readTotal(lines).amountCents).toBeNull();
  });
});

describe('a return', () => {
  it.each(
    Object.entries({
      'leading minus signs': ['SUBTOTAL -58.43', 'SALES TAX -4.82', 'TOTAL -$63.25', 'VISA -63.25'],
      'trailing minus signs': ['TOTAL 58.43-', 'TAX 4.82-', 'TOTAL SALE 63.25-'],
      parentheses: ['SUBTOTAL (58.43)', 'TAX (4.82)', 'TOTAL (63.25)'],
      "the total's label": ['SUBTOTAL 58.43', 'TAX 4.82', 'TOTAL RETURN: 63.25'],
      "the tender's label": ['TOTAL 63.25', 'REFUND TO VISA 63.25'],
      "the copy's title": ['SUBTOTAL 58.43', 'TAX 4.82', 'TOTAL 63.25', 'REFUND-CUSTOMER COPY'],
      'a heading': ['CREDIT MEMO', 'SUBTOTAL 58.43', 'TAX 4.82', 'TOTAL 63.25'],
    }),
  )('is recognized by %s', (_name, lines) => {
    expect(readTotal(lines)).toMatchObject({ amountCents: -6325, isAmountVerified: true });
  });

  it('is negative but unverified when OCR drops the minus sign of the total', () => {
    expect(readTotal(['SUBTOTAL -58.43', 'TAX -4.82', 'TOTAL 63.25'])).toMatchObject({
      amountCents: -6325,
      isAmountVerified: false,
    });
  });

  it('is positive when it is exchanged for a more expensive item', () => {
    expect(readTotal(['RETURN', 'PRIMER -20.00', 'ENAMEL 98.12', ...SALE]).amountCents).toBe(8437);
  });
});
