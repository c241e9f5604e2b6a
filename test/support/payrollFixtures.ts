import { addDays } from '@finish-tally/core/calendar';
import { addEntry, type TestCompany } from './fixtures';

/** The company week that starts on `monday`, as a statement's period. */
export function getWeekPeriod(monday = '2027-01-04') {
  return { periodStart: monday, periodEnd: addDays(monday, 6) };
}

/** Adds one entry from 07:00 for each of `dailyHours`, on consecutive dates. The default is a 42-hour week. */
export async function addWorkDays(company: TestCompany, firstDate = '2027-01-04', dailyHours = [8, 8, 8, 8, 10]) {
  const entries = [];
  for (const [index, hours] of dailyHours.entries()) {
    const endTime = `${String(7 + hours).padStart(2, '0')}:00`;
    entries.push(await addEntry(company, `${addDays(firstDate, index)} 07:00`, endTime));
  }
  return entries;
}

export function previewStatement({ owner, worker }: TestCompany, fields: object = getWeekPeriod()) {
  return owner.post('/pay-statements/preview', { userId: worker.id, ...fields });
}

export function issueStatement({ owner, worker }: TestCompany, fields: object = getWeekPeriod()) {
  return owner.post('/pay-statements', { userId: worker.id, ...fields });
}

export function addPayRate({ owner, worker }: TestCompany, hourlyRateCents: number, effectiveFrom: string) {
  return owner.post(`/users/${worker.id}/pay-rates`, { hourlyRateCents, effectiveFrom });
}
