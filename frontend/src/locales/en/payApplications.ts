export const payApplications = { errors: {} };
