import {
  addDays,
  getEndOfDayMs,
  getLocalDate,
  toEpochMs,
  toIsoString,
  type LocalDate,
} from '@finish-tally/core/calendar';
import type { Company } from '@finish-tally/core/schemas/company';

export const TRIAL_DAY_COUNT = 30;
/** The worker limit of a new company, during the trial and on the plan. */
export const WORKER_LIMIT = 15;

/** Returns the company's midnight after `lastDate`. */
export function getTrialEnd(lastDate: LocalDate, timeZone: string): string {
  return toIsoString(getEndOfDayMs(lastDate, timeZone));
}

/** The trial covers the day of sign-up and TRIAL_DAY_COUNT whole days after it. */
export function getInitialTrialEnd(now: Date, timeZone: string): string {
  return getTrialEnd(addDays(getLocalDate(now, timeZone), TRIAL_DAY_COUNT), timeZone);
}

export function getLastTrialDate({ trialEndsAt, timeZone }: Pick<Company, 'trialEndsAt' | 'timeZone'>): LocalDate {
  return getLocalDate(toEpochMs(trialEndsAt) - 1, timeZone);
}
