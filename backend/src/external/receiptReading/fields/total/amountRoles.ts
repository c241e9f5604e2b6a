export type AmountRole =
  | 'item'
  | 'subtotal'
  | 'tax'
  | 'fee'
  | 'discount'
  | 'rounding'
  | 'total'
  | 'tender'
  | 'change'
  /** Not part of this purchase: year-to-date spend, a gift card's balance, a quantity. */
  | 'information';

/** The first match decides. The patterns apply to normalized labels, which have no spaces. */
const ROLE_PATTERNS: [AmountRole, RegExp][] = [
  ['total', /^TOTAL(TAXINC|WTAX)/],
  ['information', /YEAR|YTD|TODATE|SPEND|SPENT|LIFETIME|REBATE|POINTS|REWARD|EARNED|SUGGEST|INCLUDE[DS]/],
  ['information', /(CARD|GC|CREDIT|CERT|REMAINING|PREV|PREVIOUS|PRIOR|BEGINNING|ENDING|END|NEW|ACCOUNT|ACCT)BAL/],
  ['information', /BALANCE(REMAINING|FORWARD|LEFT)|AVAILABLE|CREDIT(LIMIT|LINE)|PASTDUE|OUTSTANDING|IFPAID/],
  ['information', /TOTAL(QTY|QUANTITY|NUMBER|WEIGHT|UNITS|GALLONS|PIECES|SQFT|BF)$|RETURNVALUE|REFUNDVALUE/],
  ['change', /(?<!EX)CHANGE|CASHBACK|^(CG|CHNG)$/],
  ['total', /(TOTAL|AMOUNT|AMT).*(INC|WITH|AFTER|ROUNDED)|ROUNDEDTOTAL|GRANDTOTAL/],
  ['subtotal', /SUBT|SBTL|EXCL|BEFORETAX|PRETAX|TAXABLE|(MERCHANDISE|ITEMS?)TOTAL|TOTAL(MERCHANDISE|ITEMS?)$/],
  ['tax', /TAX|GST|^(HST|PST|VAT|TX)/],
  ['rounding', /^ROUND|ROUNDING/],
  ['discount', /DISC(?!OVER)|COUPON|PROMO|SAVING|SAVED|MARKDOWN/],
  ['fee', /^TIP|TIPS?$|GRATUITY|SERVICE|SVC|(?<!COF)FEES?$|SURCHARGE|PAINTCARE|BOTTLEDEP/],
  ['fee', /(DELIVERY|FREIGHT|SHIPPING)(?!TOTAL)/],
  ['total', /DUE(RM|USD)?$|PAYABLE|TOPAY|PLEASEPAY|PAYTHIS|TOTALCREDIT$/],
  ['tender', /CASH(?!IER)|TEND|PAID|PAYMENT|^PAY$|RECEIVED|DEPOSIT|^CHECK$|ONACCOUNT|^CHARGED?$|GIFT/],
  ['tender', /VISA|MASTER|AMEX|AMERICANEXP|DISCOVER|DEBIT|CREDIT|CARD|CERTIFICATE|VOUCHER|^X*(MC|LAR|LCC|ATM)X*$/],
  ['total', /TOTAL|^TT?L$|BALANCE|^BAL$|AMOUNT|AMT$|^REFUND$/],
];

/** Each pattern matches its keyword with one letter wrong or missing. */
const KEYWORD_CORRECTIONS = [
  'SUBTOTAL',
  'TOTAL',
  'AMOUNT',
  'BALANCE',
  'DISCOUNT',
  'PAYMENT',
  'ROUNDING',
  'SAVINGS',
].map((keyword) => {
  const variants = [...keyword].map((_, index) => `${keyword.slice(0, index)}.?${keyword.slice(index + 1)}`);
  return { keyword, pattern: new RegExp(variants.join('|')) };
});

/** Reduces a label to its uppercase letters, because OCR misplaces spaces, and corrects misread keywords. */
export function normalizeLabel(label: string): string {
  const letters = label
    .toUpperCase()
    .replace(/(?<=[A-Z])0(?!\d)/g, 'O')
    .replace(/[^A-Z]/g, '');
  return KEYWORD_CORRECTIONS.reduce((text, { keyword, pattern }) => text.replace(pattern, keyword), letters);
}

export function classifyLabel(label: string): AmountRole {
  const normalizedLabel = normalizeLabel(label);
  return ROLE_PATTERNS.find(([, pattern]) => pattern.test(normalizedLabel))?.[0] ?? 'item';
}
