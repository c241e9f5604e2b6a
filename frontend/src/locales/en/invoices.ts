export const invoices = { errors: {} };
