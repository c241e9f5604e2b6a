const STREET_TYPE =
  /^\d{1,6}.*(\b(ST|AVE?|RD|DR|LN|LANE|PIKE|CT)\b|STREET|AVENUE|BLVD|ROAD|HWY|WAY\b|PKWY|TPKE|PLAZA)/i;
const STREET_NUMBER = /^\d{4,6} ?[A-Z]|^\d{2,3} [NSEW]\b|^((NO|LOT)\W*)+[A-Z]{0,2}\d|\bP\.? ?O\.? BOX|\bSUITE\b/i;
const CITY_AND_STATE = /[A-Za-z]{3}[ ,.]+[A-Z0]{2}[ ,.]*\d{5}\b|, ?[A-Z]{2}\.?( \d|$)/;
const PHONE_NUMBER = /\d{3}\W{1,3}\d{3}\W{1,3}\d{4}|^(TEL|PH|PHONE|FAX)\b/i;
const WEB_ADDRESS = /WWW|HTTP|@|\.(COM|NET)\b|\w\.\w{6,}\.\w/i;

const FORM_TEXT =
  /\b(RECEIPT|INVOICE|ORDER|CHECK|TICKET|TABLE|GUESTS?|SERVER|CASHIER|MANAGER|CUSTOMER|COPY|REPRINT|DUPLICATE|DATE|PAGE|QTY|REG|GST|DINE IN|TAKE OUT|TO GO|CREDIT MEMO)\b|^\W*(SALE|RETURN|REFUND|STORE|WELCOME( TO)?)\W*$/i;
const PROMOTION = /\b(THANKS?|YOU|YOUR|OUR|US|WE|PLEASE|WIN|VISIT|HOURS|OPEN)\b|SURVEY|CHANCE|FEEDBACK/i;
const SENTENCE = /\b[a-z]+ [a-z]+\b.* [a-z]+\b/;

const SUPPLIER_TYPE =
  /\b(PAINTS?|LUMBER|PLYWOOD|HARDWOODS?|HARDWARE|DRYWALL|GYPSUM|MILLWORK|FLOORING|SUPPLY|SUPPLIES|MATERIALS)\b/i;
const STORE_TYPE = /\b(TOOLS?|RENTALS?|DECORATING|CENTER|SHOP|OUTLET|(SUPER)?MARKET|MART|TRADING|ENTERPRISES?)\b/i;
const RESTAURANT_TYPE = /\b(FOODS?|RESTAURANTS?|CAFE|GRILL|KITCHEN|BAR|BAKERY|DELI|DINER)\b/i;
const LEGAL_FORM = /\b(INC|LLC|LTD|CORP|COMPANY|SDN|BHD)\b|(?<!,) CO\.?$/i;

export function isAddress(text: string): boolean {
  return !FORM_TEXT.test(text) && [STREET_TYPE, STREET_NUMBER, CITY_AND_STATE].some((pattern) => pattern.test(text));
}

export function canBeName(text: string): boolean {
  const letterCount = text.replace(/[^A-Z]/gi, '').length;
  const isOtherText =
    isAddress(text) ||
    [PHONE_NUMBER, WEB_ADDRESS, FORM_TEXT, PROMOTION, SENTENCE].some((pattern) => pattern.test(text));
  return letterCount >= 3 && letterCount >= text.length / 2 && !isOtherText;
}

/** Counts the words that tell one business from another: 1 in "RIVERSIDE LUMBER INC", 0 in "LUMBER INC". */
export function countDistinctiveWords(text: string): number {
  return text.split(' ').filter((word) => /\w/.test(word) && !hasBusinessWord(word)).length;
}

export function hasBusinessWord(text: string): boolean {
  return [SUPPLIER_TYPE, STORE_TYPE, RESTAURANT_TYPE, LEGAL_FORM].some((pattern) => pattern.test(text));
}

/** Receipt fonts draw "0" like "O", and "1" like "I", "i" and "l". */
function repairLetters(word: string): string {
  if (!/[A-Z].*[A-Z]/i.test(word) || /[2-9]|^1/.test(word)) return word;
  if (word === word.toUpperCase()) return word.replaceAll('0', 'O').replaceAll('1', 'I');
  return word
    .replace(/^0/, 'O')
    .replaceAll('0', 'o')
    .replace(/(?<![aeiou1])1(?![aou])/g, 'i')
    .replaceAll('1', 'l');
}

/** An invoice prints its title beside the seller's name. */
function removeDocumentTitle(text: string): string {
  const precedingText = text.replace(/ (SALES |TAX )?(INVOICE|RECEIPT|CREDIT MEMO|PAGE)\b.*/i, '');
  return hasBusinessWord(precedingText) ? precedingText : text;
}

/** Removes what shares a line with the name: a greeting, a store or registration number, a date, decoration. */
export function cleanName(text: string): string {
  return removeDocumentTitle(text)
    .replace(/^.*(WELCOME ?TO|THANK.* (AT|VISITING|CHOOSING|SHOPPING))/i, '')
    .replace(/(\bSTORE ?#?|#) ?\d.*|\(?\d{5,}.*|\(?\d{3}\W+\d{3}\W\d{4}.*|\d+\/\d+\/\d+.*| \d{3,}$/i, '')
    .replace(/\S+/g, repairLetters)
    .replace(/(?<=\w\w) ?& ?(?=\w\w)/g, ' & ')
    .replace(/^[^A-Z\d&]+|[^A-Z\d)&]+$/gi, '');
}

export function parseDomainName(text: string): string | undefined {
  return /([A-Z\d-]+) ?\. ?COM\b/i.exec(text)?.[1];
}
