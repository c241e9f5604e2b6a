import { getToday } from '@finish-tally/backend/services/auth/Actor';
import { markNotificationsRead } from '@finish-tally/backend/services/notifications/notificationInbox';
import { markAssignmentsSeen } from '@finish-tally/backend/services/schedule/assignmentChanges';
import { createAssignmentBatch } from '@finish-tally/backend/services/schedule/createAssignments';
import { addDays, getWeekday, listDates } from '@finish-tally/core/calendar';
import type { Assignment, AssignmentBatch } from '@finish-tally/core/schemas/assignment';
import { backdateActor, type SeedContext, type SeedProjectName, type SeedUserName } from './SeedContext';

export async function seedSchedule({ trx, actors, projectIds }: SeedContext): Promise<void> {
  const today = getToday(actors.maria);
  const weekdays = listDates({ from: addDays(today, -4), to: addDays(today, 7) }).filter(
    (date) => ![0, 6].includes(getWeekday(date)),
  );
  const pastDates = weekdays.filter((date) => date < today);
  const nextDates = weekdays.filter((date) => date > today).slice(0, 3);
  const assignments: Assignment[] = [];

  async function assignCrew(
    daysAgo: number,
    userNames: SeedUserName[],
    projectName: SeedProjectName,
    fields: Pick<AssignmentBatch, 'dates' | 'startTime' | 'note'>,
  ): Promise<void> {
    const userIds = userNames.map((name) => actors[name].userId);
    const batch = { ...fields, userIds, projectId: projectIds[projectName] };
    assignments.push(...(await createAssignmentBatch(trx, backdateActor(actors.maria, daysAgo, '18:30'), batch)));
  }

  const mapleNote = 'Second coat upstairs. Gate code 4412.';
  await assignCrew(5, ['luis', 'dana'], 'maple', { dates: pastDates, startTime: '07:00' });
  await assignCrew(5, ['sam', 'kim'], 'oakview', { dates: [...pastDates, today], startTime: '07:00' });
  await assignCrew(5, ['joe'], 'unit12', { dates: pastDates, startTime: '07:00' });
  await assignCrew(1, ['luis', 'dana'], 'maple', { dates: [today], startTime: '07:00', note: mapleNote });
  await assignCrew(1, ['joe'], 'maple', { dates: [today], startTime: '12:30', note: mapleNote });
  await assignCrew(1, ['luis', 'dana'], 'maple', { dates: nextDates, startTime: '07:00', note: 'Touch-ups' });
  await assignCrew(1, ['sam', 'kim'], 'oakview', { dates: nextDates, startTime: '07:30', note: 'Bring the sprayer' });

  for (const actor of [actors.luis, actors.dana, actors.sam, actors.joe]) {
    await markAssignmentsSeen(trx, actor, { assignments });
    await markNotificationsRead(trx, actor, { path: '/schedule' });
  }
  await markAssignmentsSeen(trx, actors.kim, { assignments: assignments.filter(({ date }) => date <= today) });
  await assignCrew(1, ['luis'], 'library', { dates: nextDates.slice(-1), startTime: '13:00', note: 'Walk-through' });
}
