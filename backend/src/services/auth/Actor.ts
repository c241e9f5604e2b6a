import type { Language } from '@finish-tally/core/formatting';
import type { Company } from '@finish-tally/core/schemas/company';
import type { Role } from '@finish-tally/core/schemas/user';
import { getLocalDate, type LocalDate } from '@finish-tally/core/calendar';
import { NotFoundError } from '../../errors';

/** The authenticated caller of a request. */
export interface Actor {
  userId: string;
  companyId: string;
  role: Role;
  name: string;
  email: string;
  language: Language;
  deactivatedAt: string | null;
  company: Company;
  /** The time of the request. Services never read the system clock. */
  now: Date;
}

export function getToday({ now, company }: Actor): LocalDate {
  return getLocalDate(now, company.timeZone);
}

/** Returns the `where` conditions that limit `table` to the actor's company and, for a worker, to their own rows. */
export function getVisibilityFilter(actor: Actor, table: string): Record<string, string> {
  const companyFilter = { [`${table}.companyId`]: actor.companyId };
  return actor.role === 'worker' ? { ...companyFilter, [`${table}.userId`]: actor.userId } : companyFilter;
}

export function assertCanSeeUser(actor: Actor, userId: string): void {
  if (actor.role === 'worker' && actor.userId !== userId) throw new NotFoundError('User', userId);
}
