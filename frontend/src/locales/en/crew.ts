export const crew = { errors: {} };
