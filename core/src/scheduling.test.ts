import { describe, expect, it } from 'vitest';
import { buildAssignment } from '../test/assignmentFixtures';
import { findCopySourceDate, isDoubleBooked } from './scheduling';

const fridayAssignment = buildAssignment();

describe('isDoubleBooked', () => {
  it.each([
    ['another job at the same time', { projectId: 'oakview' }, true],
    ['a job that starts an hour later', { startTime: '08:00' }, true],
    ['a job that starts 61 minutes later', { startTime: '08:01' }, false],
    ['the same time on the next day', { date: '2027-01-09' }, false],
    ["a colleague's job at the same time", { userId: 'dana' }, false],
  ])('beside %s', (_name, fields, expected) => {
    expect(isDoubleBooked(fridayAssignment, [fridayAssignment, buildAssignment(fields)])).toBe(expected);
  });
});

describe('findCopySourceDate', () => {
  it('skips an empty weekend', () => {
    const assignments = [fridayAssignment, buildAssignment({ date: '2027-01-07' })];

    expect(findCopySourceDate(assignments, '2027-01-11')).toBe('2027-01-08');
  });

  it('returns null without an earlier assignment', () => {
    expect(findCopySourceDate([fridayAssignment], '2027-01-08')).toBeNull();
  });

  it('returns null when everyone from the source date is already scheduled', () => {
    const assignments = [fridayAssignment, buildAssignment({ date: '2027-01-11', projectId: 'oakview' })];

    expect(findCopySourceDate(assignments, '2027-01-11')).toBeNull();
  });
});
