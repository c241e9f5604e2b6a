import type { crew as english } from '../en/crew';

export const crew: typeof english = { errors: {} };
