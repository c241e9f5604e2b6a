import { getLocalDate, getLocalTime } from '@finish-tally/core/calendar';
import { buildAssignment } from '../../../../core/test/assignmentFixtures';
import { createI18n } from '../../locales/createI18n';
import { getClockStatus } from '../clock/localEntries';
import { listReminders } from './listReminders';

const timeZone = 'America/Chicago';
const { t } = createI18n('en');

/** `time` is on Friday 2027-01-08, unless it includes a date. */
function toInstant(time: string) {
  return new Date(`${time.includes('T') ? time : `2027-01-08T${time}`}:00-06:00`).toISOString();
}

function buildEntry(start: string, end: string | null, fields = {}) {
  const times = { clockIn: toInstant(start), clockOut: end && toInstant(end) };
  return { id: start, projectId: 'maple', deletedAt: null, ...times, ...fields };
}

function describeReminders(time: string, { assignments = [], entries = [] }) {
  const nowMs = Date.parse(toInstant(time));
  const schedule = { timeZone, items: assignments.map(buildAssignment) };
  return listReminders({ schedule, entries, nowMs, status: getClockStatus(entries, null, nowMs) }, t).map(
    ({ triggerAtMs, title }) =>
      `${getLocalDate(triggerAtMs, timeZone)} ${getLocalTime(triggerAtMs, timeZone)} ${title}`,
  );
}

describe('the missed-start reminder', () => {
  it('is due ten minutes after the start', () => {
    expect(describeReminders('06:00', { assignments: [{}] })).toEqual(['2027-01-08 07:10 You’re not clocked in']);
  });

  it('keeps its wall-clock time across a daylight-saving change', () => {
    expect(describeReminders('06:00', { assignments: [{ date: '2027-03-15' }] })).toEqual([
      '2027-03-15 07:10 You’re not clocked in',
    ]);
  });

  it('is dropped once its time has passed', () => {
    expect(describeReminders('07:11', { assignments: [{}] })).toEqual([]);
  });

  it('is dropped for a closed project', () => {
    expect(describeReminders('06:00', { assignments: [{ isProjectClosed: true }] })).toEqual([]);
  });

  it('is dropped for today, but not for tomorrow, by a clock-in at any project', () => {
    const assignments = [{}, { date: '2027-01-09' }];
    const entries = [buildEntry('06:50', null, { projectId: 'shop' })];

    expect(describeReminders('06:50', { assignments, entries })).toEqual([
      '2027-01-08 16:50 Still working?',
      '2027-01-09 07:10 You’re not clocked in',
    ]);
  });

  it('moves to the second job of the day once the first is worked', () => {
    const assignments = [{}, { projectId: 'oakview', startTime: '13:00' }];

    expect(describeReminders('06:45', { assignments, entries: [buildEntry('06:00', '06:45')] })).toEqual([
      '2027-01-08 13:10 You’re not clocked in',
    ]);
  });
});

describe('the lunch reminder', () => {
  it('is due an hour after lunch starts', () => {
    const entries = [buildEntry('07:00', '12:05', { endedForLunch: true })];

    expect(describeReminders('12:05', { entries })).toEqual(['2027-01-08 13:05 Back from lunch?']);
  });

  it('is absent after a plain clock-out', () => {
    expect(describeReminders('12:05', { entries: [buildEntry('07:00', '12:05')] })).toEqual([]);
  });
});

describe('the ten-hour reminder', () => {
  it('counts work across a job switch, and omits lunch', () => {
    const entries = [buildEntry('07:00', '09:00'), buildEntry('09:00', '12:00'), buildEntry('12:30', null)];

    expect(describeReminders('12:30', { entries })).toEqual(['2027-01-08 17:30 Still working?']);
  });

  it.each([
    ['the previous shift', buildEntry('2027-01-07T15:00', '2027-01-07T23:00')],
    ['a deleted entry', buildEntry('05:00', '07:00', { deletedAt: toInstant('07:00') })],
  ])('omits %s', (_name, earlierEntry) => {
    const entries = [earlierEntry, buildEntry('07:00', null)];

    expect(describeReminders('07:00', { entries })).toEqual(['2027-01-08 17:00 Still working?']);
  });
});
