export const corrections = { errors: {} };
