import type { Dependencies } from '@finish-tally/backend/dependencies';
import type { Actor } from '@finish-tally/backend/services/auth/Actor';
import { addDays, getLocalDate, resolveLocalTime, type LocalTime } from '@finish-tally/core/calendar';
import type { Knex } from 'knex';

export type SeedUserName = 'maria' | 'pat' | 'luis' | 'dana' | 'sam' | 'kim' | 'joe';
export type SeedProjectName = 'maple' | 'oakview' | 'birch' | 'unit12' | 'library' | 'hillcrest';

/** The seed calls the server's own services, all in one transaction. */
export interface SeedContext extends Omit<Dependencies, 'database'> {
  trx: Knex.Transaction;
  /** Maria is the owner, Pat the office user, and the others are workers. */
  actors: Record<SeedUserName, Actor>;
  projectIds: Record<SeedProjectName, string>;
}

/** Returns `actor` as if they acted at `time`, `daysAgo` days before today. */
export function backdateActor(actor: Actor, daysAgo: number, time: LocalTime = '09:00'): Actor {
  const { timeZone } = actor.company;
  return {
    ...actor,
    now: new Date(resolveLocalTime(addDays(getLocalDate(actor.now, timeZone), -daysAgo), time, timeZone)),
  };
}
