export const payroll = { errors: {} };
