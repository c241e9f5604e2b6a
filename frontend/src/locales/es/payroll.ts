import type { payroll as english } from '../en/payroll';

export const payroll: typeof english = { errors: {} };
