export const proposals = { errors: {} };
