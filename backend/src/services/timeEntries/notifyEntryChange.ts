import { formatDateTime, formatTime, type Language } from '@finish-tally/core/formatting';
import type { ClockEntry } from '@finish-tally/core/schemas/timeEntry';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { notifyUser } from '../notifications/createNotifications';

const TITLES = {
  en: {
    created: 'The office added a shift',
    edited: 'The office changed a shift',
    deleted: 'The office removed a shift',
  },
  es: {
    created: 'La oficina agregó un turno',
    edited: 'La oficina cambió un turno',
    deleted: 'La oficina quitó un turno',
  },
};

/** `Maple St. repaint · Fri, Jan 8, 7:00 AM – 3:30 PM` */
export function describeShift(
  { projectName, clockIn, clockOut }: Pick<ClockEntry, 'projectName' | 'clockIn' | 'clockOut'>,
  timeZone: string,
  language: Language,
): string {
  const start = `${projectName} · ${formatDateTime(clockIn, timeZone, language)}`;
  return clockOut ? `${start} – ${formatTime(clockOut, timeZone)}` : start;
}

export async function notifyEntryChange(
  trx: Knex.Transaction,
  actor: Actor,
  action: keyof typeof TITLES.en,
  entry: ClockEntry,
): Promise<void> {
  if (entry.userId === actor.userId) return;
  await notifyUser(trx, entry.userId, {
    type: 'time_entry_changed',
    path: `/time-entries/${entry.id}`,
    now: actor.now,
    getText: (language) => ({
      title: TITLES[language][action],
      body: describeShift(entry, actor.company.timeZone, language),
    }),
  });
}
