import type { corrections as english } from '../en/corrections';

export const corrections: typeof english = { errors: {} };
