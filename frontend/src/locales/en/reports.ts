export const reports = { errors: {} };
