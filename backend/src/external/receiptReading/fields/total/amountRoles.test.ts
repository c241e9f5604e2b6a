import { describe, expect, it } from 'vitest';
import { classifyLabel } from './amountRoles';

describe.each(
  Object.entries({
    total: ['TOTAL', 'T0TAL', 'fotal', 'Total Sale', 'INVOICE 04417 TOTAL:', 'Ba lance Due', 'Total incl. tax'],
    subtotal: ['SUB-TOTAL', 'Suototal', 'Total before tax', 'Merchandise total', 'TAXABLE'],
    tax: ['SALES TAX', 'Total Tax'],
    fee: ['PaintCare fee', 'DELIVERY', 'Fuel surcharge'],
    discount: ['PRO DISCOUNT', 'TOTAL SAVINGS', 'You saved'],
    tender: ['CASH', 'DISCOVER', 'GIFT CARD', 'XXXX1234 VISA', 'Amount paid', 'STORE CREDIT'],
    change: ['CHANGE DUE', 'CASH BACK'],
    information: ['PRO XTRA SPEND THIS VISIT', 'YTD TOTAL', 'GIFT CARD BALANCE', 'Remaining balance', 'TOTAL WEIGHT'],
    item: ['ORANGE PEEL TEXTURE', 'METAL CORNER BEAD', 'COFFEE'],
  }),
)('%s', (role, labels) => {
  it.each(labels)('is the role of "%s"', (label) => {
    expect(classifyLabel(label)).toBe(role);
  });
});
