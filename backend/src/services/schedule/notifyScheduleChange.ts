import { formatDate, formatLocalTime, type Language } from '@finish-tally/core/formatting';
import type { Assignment } from '@finish-tally/core/schemas/assignment';
import { compact, difference, groupBy, uniq } from 'es-toolkit';
import type { Knex } from 'knex';
import { getToday, type Actor } from '../auth/Actor';
import { notifyUsers, type NotificationContent } from '../notifications/createNotifications';

/** An edit removes the previous version of an assignment and adds the new one. */
interface ScheduleChange {
  added: Assignment[];
  removed: Assignment[];
}

const MAX_FURTHER_DATE_COUNT = 4;

const TEXTS = {
  en: {
    added: 'You’re on the schedule',
    edited: 'Your schedule changed',
    removed: 'A job was taken off your schedule',
    formatPrevious: (line: string) => `Was: ${line}`,
    formatFurtherDates: (dates: string) => `Also ${dates}`,
    formatRemainder: (count: number) => `and ${count} more`,
  },
  es: {
    added: 'Tienes trabajo asignado',
    edited: 'Tu horario cambió',
    removed: 'Se quitó un trabajo de tu horario',
    formatPrevious: (line: string) => `Antes: ${line}`,
    formatFurtherDates: (dates: string) => `También ${dates}`,
    formatRemainder: (count: number) => `y ${count} más`,
  },
};

/** Each job reads `Sat, Jan 9, 7:00 AM · Maple St. repaint`, and its further dates share one more line. */
function describeAssignments(assignments: Assignment[], language: Language): string[] {
  const { formatFurtherDates, formatRemainder } = TEXTS[language];
  const jobs = groupBy(assignments, ({ projectId, startTime }) => `${projectId} ${startTime}`);
  return Object.values(jobs).flatMap(([first, ...others]) => {
    if (!first) return [];
    const line = `${formatDate(first.date, language)}, ${formatLocalTime(first.startTime)} · ${first.projectName}`;
    if (others.length === 0) return [line];

    const dates = others.slice(0, MAX_FURTHER_DATE_COUNT).map(({ date }) => formatDate(date, language));
    const remainder = others.length > dates.length ? ` ${formatRemainder(others.length - dates.length)}` : '';
    return [line, formatFurtherDates(dates.join(' · ') + remainder)];
  });
}

function describeChange({ added, removed }: ScheduleChange, language: Language): { title: string; body: string } {
  const texts = TEXTS[language];
  const removedLines = describeAssignments(removed, language);
  if (added.length === 0) return { title: texts.removed, body: removedLines.join('\n') };

  const addedLines = describeAssignments(added, language);
  const notes = uniq(compact(added.map(({ note }) => note)));
  const previousLines = difference(removedLines, addedLines).map(texts.formatPrevious);
  return {
    title: removed.length > 0 ? texts.edited : texts.added,
    body: [...addedLines, ...notes, ...previousLines].join('\n'),
  };
}

/** Sends each affected user one notification. Past dates and the actor's own assignments need none. */
export async function notifyScheduleChange(
  trx: Knex.Transaction,
  actor: Actor,
  { added, removed }: ScheduleChange,
): Promise<void> {
  const today = getToday(actor);
  const needsNotification = ({ userId, date }: Assignment): boolean => userId !== actor.userId && date >= today;
  const recipientIds = uniq([...added, ...removed].filter(needsNotification).map(({ userId }) => userId));

  function buildContent(recipientId: string): NotificationContent {
    const isForRecipient = (assignment: Assignment): boolean =>
      assignment.userId === recipientId && needsNotification(assignment);
    const change = { added: added.filter(isForRecipient), removed: removed.filter(isForRecipient) };
    return {
      type: 'schedule_changed',
      path: '/schedule',
      now: actor.now,
      getText: (language) => describeChange(change, language),
    };
  }
  await notifyUsers(trx, new Map(recipientIds.map((recipientId) => [recipientId, buildContent(recipientId)])));
}
