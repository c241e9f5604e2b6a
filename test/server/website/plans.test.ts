import { enqueueJob } from '@finish-tally/backend/jobs/enqueueJob';
import { describe, expect, it } from 'vitest';
import { clockIn, createCompany, createOfficeUser, createOwner, createProject } from '../../support/fixtures';
import { addReceipt } from '../../support/receiptFixtures';
import { setUpTestServer, waitForMail, waitUntil } from '../../support/setUpTestServer';
import { toInstant } from '../../support/testTime';
import { createWebsiteClient } from '../../support/websiteFixtures';

const OPERATOR_EMAIL = 'operator@example.com';
const TRIAL_END = '2027-02-08 00:00';

const server = await setUpTestServer({ environment: { OPERATOR_EMAIL, PLAN_PRICE_CENTS: '5900' } });
const { database } = server.dependencies;
const choosePlan = (user) => createWebsiteClient(server, user).submitForm('/account/plan');
const cancelPlan = (user) => createWebsiteClient(server, user).submitForm('/account/plan/cancel');
const getPlanStatus = async (user) => (await user.get('/me')).company.planStatus;

async function createLapsedCompany() {
  const company = await createCompany(server);
  server.setNow(TRIAL_END);
  return company;
}

describe('choosing the plan', () => {
  it('lets a lapsed company write again', async () => {
    const { owner } = await createLapsedCompany();

    await choosePlan(owner);

    expect(await createProject(owner)).toMatchObject({ name: 'Maple St. repaint' });
  });

  it('records one order, also when the form is sent twice', async () => {
    const owner = await createOwner(server);

    await Promise.all([choosePlan(owner), choosePlan(owner)]);

    expect(await database('planOrders').where({ companyId: owner.companyId })).toMatchObject([
      { orderedBy: owner.id, monthlyPriceCents: 5900, workerLimit: 15, endedAt: null },
    ]);
  });

  it('emails the price to the owner and the operator', async () => {
    const owner = await createOwner(server, { companyName: 'Level Five Drywall' });

    await choosePlan(owner);

    expect((await waitForMail(server, owner.email)).text).toContain('$59.00 a month');
    expect((await waitForMail(server, OPERATOR_EMAIL, /ordered: Level Five/)).text).toContain('$59.00 a month');
  });
});

describe('canceling the plan', () => {
  it.each([
    ['2027-02-07 23:59', 'trial'],
    [TRIAL_END, 'lapsed'],
  ])('at %s leaves the status %s', async (now, expectedStatus) => {
    const owner = await createOwner(server);
    await choosePlan(owner);
    server.setNow(now);

    await cancelPlan(owner);

    expect(await getPlanStatus(owner)).toBe(expectedStatus);
  });

  it('tells the operator to stop billing', async () => {
    const owner = await createOwner(server, { companyName: 'Cope Trim' });
    await choosePlan(owner);

    await cancelPlan(owner);

    expect((await waitForMail(server, OPERATOR_EMAIL, /canceled: Cope Trim/)).text).toContain('Stop billing');
  });

  it('allows a new order', async () => {
    const owner = await createOwner(server);
    await choosePlan(owner);
    await cancelPlan(owner);

    await choosePlan(owner);

    expect(await getPlanStatus(owner)).toBe('active');
  });
});

it.each(['plan', 'plan/cancel', 'archive', 'delete-company'])('refuses /account/%s to an office user', async (path) => {
  const officeUser = await createOfficeUser(await createOwner(server));

  expect((await createWebsiteClient(server, officeUser).submitForm(`/account/${path}`)).status).toBe(403);
});

describe('a lapsed company', () => {
  it('cannot write', async () => {
    const { owner } = await createLapsedCompany();

    await expect(createProject(owner)).rejects.toMatchObject({ status: 403, code: 'plan_lapsed' });
  });

  it('can read', async () => {
    const { owner, project } = await createLapsedCompany();

    expect(await owner.get(`/projects/${project.id}`)).toMatchObject({ name: 'Maple St. repaint' });
  });

  it('can upload queued clock entries', async () => {
    const company = await createLapsedCompany();

    const { id } = await clockIn(company, '2027-02-07 15:00', { source: 'offline' });

    expect(await company.owner.get(`/time-entries/${id}`)).toMatchObject({ source: 'offline' });
  });

  it('can send correction requests', async () => {
    const { worker, project } = await createLapsedCompany();
    const shift = {
      projectId: project.id,
      clockIn: toInstant('2027-02-05 07:00'),
      clockOut: toInstant('2027-02-05 15:00'),
    };

    expect(await worker.post('/correction-requests', shift)).toMatchObject({ status: 'pending' });
  });
});

describe('the trial reminder', () => {
  /** Runs the hourly task at `now`, waits for its mail, and resolves to all that `owner` has received. */
  async function runReminderTask(owner, now) {
    server.setNow(now);
    await enqueueJob(database, 'sendTrialReminders', {});
    const listPendingJobs = () =>
      database('graphile_worker.jobs').whereIn('taskIdentifier', ['sendTrialReminders', 'sendMail']);
    await waitUntil(async () => expect(await listPendingJobs()).toEqual([]));
    return server.mailbox.messages.filter(
      ({ recipients, subject }) => recipients.includes(owner.email) && subject.includes('trial'),
    );
  }

  it('names the last day and says that nothing will be charged', async () => {
    expect(await runReminderTask(await createOwner(server), '2027-02-04 09:05')).toMatchObject([
      {
        subject: 'Your free trial ends on Sunday, February 7',
        text: expect.stringContaining('Nothing will be charged.'),
      },
    ]);
  });

  it('is sent once', async () => {
    const owner = await createOwner(server);
    await runReminderTask(owner, '2027-02-04 09:05');

    expect(await runReminderTask(owner, '2027-02-04 10:05')).toHaveLength(1);
  });

  it('is not sent early', async () => {
    expect(await runReminderTask(await createOwner(server), '2027-02-04 08:05')).toEqual([]);
  });

  it('is not sent to a company with a plan', async () => {
    const owner = await createOwner(server);
    await choosePlan(owner);

    expect(await runReminderTask(owner, '2027-02-04 09:05')).toEqual([]);
  });
});

it('accepts the discard of a receipt that a phone queued before the plan lapsed', async () => {
  const company = await createCompany(server);
  const { id } = await addReceipt(company);
  server.setNow(TRIAL_END);

  await company.worker.delete(`/receipts/${id}?capturedAt=${toInstant('2027-01-08 18:00')}`);

  expect((await company.owner.get('/receipts')).items).toEqual([]);
});
