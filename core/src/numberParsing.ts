// Commas must group thousands, so that "12,50" is refused instead of being read as 1,250.
const DECIMAL_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d{0,2}))?$/;
const NEGATIVE_PATTERN = /^(?:[-−–](.+)|\((.+)\)|(.+)-)$/;

/** Parses a typed decimal into hundredths. Returns null when `text` is ambiguous, too large or has over two decimals. */
function parseHundredths(text: string): number | null {
  const negativeMatch = NEGATIVE_PATTERN.exec(text.trim());
  const unsignedText = negativeMatch?.slice(1).join('') ?? text.trim().replace(/^\+/, '');
  const [, whole = '', fraction = ''] = DECIMAL_PATTERN.exec(unsignedText.trim()) ?? [];
  if (whole === '' && fraction === '') return null;

  const hundredths = Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
  if (!Number.isSafeInteger(hundredths)) return null;
  return negativeMatch && hundredths > 0 ? -hundredths : hundredths;
}

/** Parses money as people type it (`1,250`, `$1,250.5`, `.5`, `-75`, `(75.00)`) into cents. */
export function parseMoney(text: string): number | null {
  return parseHundredths(text.replace(/^([\s(+−–-]*)\$|\$\s*$/, '$1'));
}

/** Parses a quantity, an hour count or a percentage with at most two decimals. */
export function parseDecimal(text: string): number | null {
  const hundredths = parseHundredths(text.replace(/%\s*$/, ''));
  return hundredths === null ? null : hundredths / 100;
}
