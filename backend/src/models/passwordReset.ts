export interface PasswordResetRow {
  userId: string;
  companyId: string;
  tokenHash: string;
  expiresAt: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    passwordResets: PasswordResetRow;
  }
}
