import { listDates } from '@finish-tally/core/calendar';
import { beforeEach, expect, it } from 'vitest';
import { createCompany, createWorker } from '../support/fixtures';
import { createFakePushSender } from '../support/pushFakes';
import { createAssignment, createAssignmentBatch } from '../support/scheduleFixtures';
import { setUpTestServer, waitUntil } from '../support/setUpTestServer';

const pushSender = createFakePushSender();
const server = await setUpTestServer({ getOverrides: () => ({ pushSender }) });
let company, owner, worker;
beforeEach(async () => {
  company = await createCompany(server);
  ({ owner, worker } = company);
});

/** Resolves to the user's pushes, newest first, once each of their notifications has been pushed. */
async function waitForPushes(user) {
  const { items } = await user.get('/notifications');
  await waitUntil(() => expect(pushSender.listPushes(user)).toHaveLength(items.length));
  return items.map(({ id }) => pushSender.listPushes(user).find((push) => push.id === id));
}

it('pushes a new assignment to its worker', async () => {
  await createAssignment(company, { note: 'Gate code 4412' });

  expect(await waitForPushes(worker)).toMatchObject([
    { type: 'schedule_changed', path: '/schedule', body: 'Sat, Jan 9, 7:00 AM · Maple St. repaint\nGate code 4412' },
  ]);
});

it('sends each worker of one save one push, in their language', async () => {
  const dana = await createWorker(owner);
  await dana.patch('/me', { language: 'es' });

  await createAssignmentBatch(company, { userIds: [worker.id, dana.id] });

  expect(await waitForPushes(worker)).toMatchObject([{ title: 'You’re on the schedule' }]);
  expect(await waitForPushes(dana)).toMatchObject([{ title: 'Tienes trabajo asignado' }]);
});

it('lists five days and counts the rest', async () => {
  await createAssignmentBatch(company, { dates: listDates({ from: '2027-01-11', to: '2027-01-17' }) });

  const [{ body }] = await waitForPushes(worker);
  expect(body.split('\n')).toEqual([
    'Mon, Jan 11, 7:00 AM · Maple St. repaint',
    'Also Tue, Jan 12 · Wed, Jan 13 · Thu, Jan 14 · Fri, Jan 15 and 2 more',
  ]);
});

it('gives the previous time after an edit', async () => {
  const { id } = await createAssignment(company);

  await owner.patch(`/assignments/${id}`, { startTime: '08:30' });

  expect((await waitForPushes(worker))[0]).toMatchObject({
    title: 'Your schedule changed',
    body: 'Sat, Jan 9, 8:30 AM · Maple St. repaint\nWas: Sat, Jan 9, 7:00 AM · Maple St. repaint',
  });
});

it('notifies both workers when an assignment moves between them', async () => {
  const dana = await createWorker(owner);
  const { id } = await createAssignment(company);

  await owner.patch(`/assignments/${id}`, { userId: dana.id });

  expect((await waitForPushes(worker))[0].title).toBe('A job was taken off your schedule');
  expect(await waitForPushes(dana)).toMatchObject([{ title: 'You’re on the schedule' }]);
});

it('notifies the worker of a removal', async () => {
  await owner.delete(`/assignments/${(await createAssignment(company)).id}`);

  expect((await waitForPushes(worker))[0]).toMatchObject({
    title: 'A job was taken off your schedule',
    body: 'Sat, Jan 9, 7:00 AM · Maple St. repaint',
  });
});

it('sends no second push when a save is retried', async () => {
  await Promise.all([createAssignmentBatch(company), createAssignmentBatch(company)]);

  expect(await waitForPushes(worker)).toHaveLength(1);
});

it('sends no push for an edit that changes nothing', async () => {
  const assignment = await createAssignment(company);

  await owner.patch(`/assignments/${assignment.id}`, assignment);

  expect(await waitForPushes(worker)).toHaveLength(1);
});

it('sends no push about a past date', async () => {
  await createAssignment(company, { date: '2027-01-07' });

  expect(await waitForPushes(worker)).toEqual([]);
});

it('sends no push to an owner who schedules themselves', async () => {
  await createAssignment(company, { userId: owner.id });

  expect(await waitForPushes(owner)).toEqual([]);
});
