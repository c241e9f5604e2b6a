const MAX_NAME_LENGTH = 31;
const ILLEGAL_CHARACTERS = /[[\]/\\:*?\p{C}\uFFFD\s]+/gu;
/** Excel keeps this name for its change tracking. */
const RESERVED_NAME = 'History';

function truncateName(name: string, maxLength: number): string {
  // slice() can split a surrogate pair, and a name cannot start or end with an apostrophe.
  return name.slice(0, maxLength).replace(/^[' ]+|[' \p{Surrogate}]+$/gu, '') || 'Sheet';
}

/** Returns a name that Excel accepts and that differs, ignoring case, from each of `usedNames`. */
export function createSheetName(requestedName: string, usedNames: string[]): string {
  const unavailableNames = new Set([RESERVED_NAME, ...usedNames].map((name) => name.toLowerCase()));
  const legalName = requestedName.replace(ILLEGAL_CHARACTERS, ' ');
  let name = truncateName(legalName, MAX_NAME_LENGTH);
  for (let copyNumber = 2; unavailableNames.has(name.toLowerCase()); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    name = truncateName(legalName, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return name;
}
