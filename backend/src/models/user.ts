import type { User } from '@finish-tally/core/schemas/user';

export interface UserRow extends Omit<User, 'hasPassword' | 'hourlyRateCents'> {
  passwordHash: string | null;
  /** `active` is generated from this column. */
  deactivatedAt: string | null;
  /** When the user's phone last reported an empty queue. */
  lastSyncedAt: string | null;
  createdAt: string;
}

interface SessionRow {
  tokenHash: string;
  companyId: string;
  userId: string;
  expiresAt: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    users: UserRow;
    sessions: SessionRow;
  }
}

export function toUser(row: UserRow, hourlyRateCents: number | null): User {
  const { passwordHash, deactivatedAt, lastSyncedAt, createdAt, ...fields } = row;
  return { ...fields, hasPassword: passwordHash !== null, hourlyRateCents };
}
