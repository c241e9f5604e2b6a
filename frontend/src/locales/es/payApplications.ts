import type { payApplications as english } from '../en/payApplications';

export const payApplications: typeof english = { errors: {} };
