import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { addEntry, createCompany, createOfficeUser } from '../support/fixtures';
import { createAssignment } from '../support/scheduleFixtures';
import { setUpTestServer, waitUntil } from '../support/setUpTestServer';

const server = await setUpTestServer();
const { database, mailer } = server.dependencies;
let company, worker, notification;
beforeEach(async () => {
  company = await createCompany(server);
  ({ worker } = company);
  await createAssignment(company);
  [notification] = (await worker.get('/notifications')).items;
});

const getSummary = () => worker.get('/notifications/summary');

describe('the list', () => {
  beforeEach(() => addEntry(company, '2027-01-07 07:00', '15:00'));

  it('pages newest first', async () => {
    const firstPage = await worker.get('/notifications', { limit: 1 });
    const secondPage = await worker.get('/notifications', { limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ type: 'time_entry_changed' }]);
    expect(secondPage).toMatchObject({ items: [{ type: 'schedule_changed' }], nextCursor: null });
  });

  it.each([
    ['by id', () => ({ ids: [notification.id] }), 1],
    ['by path', () => ({ path: '/schedule' }), 1],
    ['all at once', () => ({}), 0],
  ])('is marked read %s', async (_name, getFilter, expectedUnreadCount) => {
    await worker.post('/notifications/read', getFilter());

    expect((await getSummary()).unreadCount).toBe(expectedUnreadCount);
  });
});

describe('an undelivered notification', () => {
  it.each(['delivered', 'read'])('is no longer offered to devices once it is %s', async (state) => {
    await worker.post(`/notifications/${state}`, { ids: [notification.id] });

    expect((await getSummary()).undelivered).toEqual([]);
  });

  it.each(['delivered', 'read'])('cannot be marked %s by another user', async (state) => {
    await company.owner.post(`/notifications/${state}`, { ids: [notification.id] });

    expect(await getSummary()).toEqual({ unreadCount: 1, undelivered: [notification] });
  });

  it('stays unread but raises no alert after three days', async () => {
    server.setNow('2027-01-11 18:00');

    expect(await getSummary()).toEqual({ unreadCount: 1, undelivered: [] });
  });
});

describe('the mail fallback', () => {
  const selectMailJobs = () => database('graphile_worker.jobs').where({ taskIdentifier: 'mailNotification' });

  /** Runs the delayed jobs and their retries now, and resolves to the messages that `user` received. */
  async function runMailJobs(user) {
    await waitUntil(async () => {
      await database.raw('select graphile_worker.reschedule_jobs(array?, run_at => now())', [
        selectMailJobs().select('id'),
      ]);
      expect(await selectMailJobs()).toEqual([]);
    });
    return server.mailbox.messages.filter(
      ({ recipients, subject }) => recipients.includes(user.email) && subject === 'You’re on the schedule',
    );
  }

  it('waits five minutes', async () => {
    const { createdAt, runAt } = await selectMailJobs().orderBy('id', 'desc').first();

    expect(Date.parse(runAt) - Date.parse(createdAt)).toBe(300_000);
  });

  it('sends an undelivered notification once, after an SMTP failure too', async () => {
    await runMailJobs(worker);
    const officeUser = await createOfficeUser(company.owner);
    await createAssignment(company, { userId: officeUser.id });
    const sendMail = vi.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('SMTP is unavailable'));
    onTestFinished(() => sendMail.mockRestore());

    expect(await runMailJobs(officeUser)).toMatchObject([
      { text: expect.stringContaining(`${server.url}/app/schedule`) },
    ]);
  });

  it("carries the notification's text", async () => {
    expect(await runMailJobs(worker)).toMatchObject([
      { text: expect.stringContaining('Sat, Jan 9, 7:00 AM · Maple St. repaint') },
    ]);
  });

  it.each(['delivered', 'read'])('skips a notification that is %s', async (state) => {
    await worker.post(`/notifications/${state}`, { ids: [notification.id] });

    expect(await runMailJobs(worker)).toEqual([]);
  });

  it('skips a user who has since been deactivated', async () => {
    await company.owner.delete(`/users/${worker.id}`);

    expect(await runMailJobs(worker)).toEqual([]);
  });
});
