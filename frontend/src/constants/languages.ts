import type { Language } from '@finish-tally/core/formatting';

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
];
