import { getClockStatus, isWaitingToSync, mergeEntries } from './localEntries';

const UPLOAD = {
  id: 'a',
  projectId: 'maple',
  projectName: 'Maple St. repaint',
  clockIn: '2027-01-08T13:00:00.000Z',
  source: 'online',
};
const OPEN_ENTRY = { ...UPLOAD, clockOut: null, deletedAt: null, syncedAt: '2027-01-08T13:00:01.000Z' };
const LUNCH_ENTRY = { ...OPEN_ENTRY, clockOut: '2027-01-08T18:00:00.000Z', endedForLunch: true };
const DELETED_ENTRY = { ...OPEN_ENTRY, deletedAt: '2027-01-08T14:00:00.000Z' };
const CLOCK_OUT = { payload: { ...UPLOAD, clockOut: '2027-01-08T21:00:00.000Z' } };

describe('mergeEntries', () => {
  it('closes a stored entry with its queued clock-out', () => {
    expect(mergeEntries('luis', [OPEN_ENTRY], [CLOCK_OUT])).toMatchObject([{ clockOut: '2027-01-08T21:00:00.000Z' }]);
  });

  it("keeps the office's project and start under a queued clock-out", () => {
    const edits = { projectId: 'oakview', clockIn: '2027-01-08T12:30:00.000Z' };

    expect(mergeEntries('luis', [{ ...OPEN_ENTRY, ...edits }], [CLOCK_OUT])).toMatchObject([edits]);
  });

  it('does not reopen a closed entry', () => {
    expect(mergeEntries('luis', [LUNCH_ENTRY], [{ payload: UPLOAD }])).toMatchObject([
      { clockOut: '2027-01-08T18:00:00.000Z' },
    ]);
  });

  it('does not restore a deleted entry', () => {
    expect(mergeEntries('luis', [DELETED_ENTRY], [CLOCK_OUT])).toMatchObject([
      { deletedAt: '2027-01-08T14:00:00.000Z' },
    ]);
  });

  it('orders stored and queued entries by clock-in', () => {
    const payload = { ...UPLOAD, id: 'earlier', clockIn: '2027-01-07T13:00:00.000Z' };

    expect(mergeEntries('luis', [OPEN_ENTRY], [{ payload }]).map(({ id }) => id)).toEqual(['earlier', 'a']);
  });

  it('marks only queued entries as waiting to sync', () => {
    const payload = { ...UPLOAD, id: 'later', clockIn: '2027-01-08T18:30:00.000Z' };

    expect(mergeEntries('luis', [LUNCH_ENTRY], [{ payload }]).map(isWaitingToSync)).toEqual([false, true]);
  });
});

describe('getClockStatus', () => {
  it.each([
    ['working', 'an entry open for exactly 16 hours', OPEN_ENTRY, '2027-01-09T05:00:00Z'],
    ['overdue', 'an entry open for more than 16 hours', OPEN_ENTRY, '2027-01-09T05:00:01Z'],
    ['clockedOut', 'a deleted open entry', DELETED_ENTRY, '2027-01-08T15:00:00Z'],
    ['atLunch', 'a lunch of exactly 4 hours', LUNCH_ENTRY, '2027-01-08T22:00:00Z'],
    ['clockedOut', 'a lunch of more than 4 hours', LUNCH_ENTRY, '2027-01-08T22:00:01Z'],
  ])('is %s for %s', (expectedKind, _description, entry, now) => {
    expect(getClockStatus([entry], null, Date.parse(now)).kind).toBe(expectedKind);
  });

  it('is clockedOut after the lunch was dismissed', () => {
    expect(getClockStatus([LUNCH_ENTRY], 'a', Date.parse('2027-01-08T18:10:00Z')).kind).toBe('clockedOut');
  });
});
