import { beforeEach, describe, expect, it } from 'vitest';
import { clockIn, createCompany } from '../support/fixtures';
import { addWorkDays, getWeekPeriod, issueStatement, previewStatement } from '../support/payrollFixtures';
import { setUpTestServer } from '../support/setUpTestServer';
import { toInstant } from '../support/testTime';

const server = await setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompany(server);
  await addWorkDays(company, '2027-01-04', [8]);
});

const listBlockers = async (period?) => (await previewStatement(company, period)).blockers;
const listWarnings = async () => (await previewStatement(company)).warnings;
const addUnconfirmedEntry = () =>
  clockIn(company, '2027-01-07 07:00', { clockOut: toInstant('2027-01-07 15:00'), needsReview: true });

describe('blockers', () => {
  it('an open entry prevents issuing and links to its editor', async () => {
    const { id } = await clockIn(company, '2027-01-08 07:00');

    await expect(issueStatement(company)).rejects.toMatchObject({
      status: 409,
      code: 'pay_statement_blocked',
      details: { blockers: [{ type: 'open_entry', date: '2027-01-08', path: `/time-entries/${id}/edit` }] },
    });
  });

  it('an entry opened after the period does not block it', async () => {
    server.setNow('2027-01-11 08:00');
    await clockIn(company, '2027-01-11 07:00');

    expect(await listBlockers()).toEqual([]);
  });

  it('an entry that needs review links to its page', async () => {
    const { id } = await addUnconfirmedEntry();

    expect(await listBlockers()).toEqual([{ type: 'needs_review', date: '2027-01-07', path: `/time-entries/${id}` }]);
  });

  it('an entry that the office has confirmed does not block', async () => {
    const { id } = await addUnconfirmedEntry();

    await company.owner.patch(`/time-entries/${id}`, {});

    expect(await listBlockers()).toEqual([]);
  });

  it('an entry that needs review is not paid through an adjustment', async () => {
    await issueStatement(company);
    await addUnconfirmedEntry();

    expect(await listBlockers(getWeekPeriod('2027-01-11'))).toMatchObject([{ type: 'needs_review' }]);
  });

  it('time without a rate links to the rate form', async () => {
    company = await createCompany(server, { worker: { hourlyRateCents: null } });
    await addWorkDays(company, '2027-01-05', [8, 8]);

    expect(await listBlockers()).toEqual([
      { type: 'rate_needed', date: '2027-01-05', path: `/crew/${company.worker.id}/rate` },
    ]);
  });

  it('a deleted rate blocks the next statement instead of deducting the issued pay', async () => {
    await issueStatement(company);
    const { id } = await server.dependencies.database('payRates').where({ userId: company.worker.id }).first();

    await company.owner.delete(`/pay-rates/${id}`);

    expect(await listBlockers(getWeekPeriod('2027-01-11'))).toMatchObject([{ type: 'rate_needed' }]);
  });

  it('a period that shares one date with an issued one links to that statement', async () => {
    const { id } = await issueStatement(company);

    expect(await listBlockers(getWeekPeriod('2027-01-10'))).toMatchObject([
      { type: 'period_overlap', path: `/pay-statements/${id}` },
    ]);
  });

  it('a period without hours or an adjustment has nothing to pay', async () => {
    expect(await listBlockers(getWeekPeriod('2026-12-28'))).toMatchObject([{ type: 'nothing_to_pay' }]);
  });
});

describe('warnings', () => {
  it('a past scheduled day without hours links to a new entry', async () => {
    const [userId, projectId] = [company.worker.id, company.project.id];
    server.setNow('2027-01-04 06:00');
    for (const date of ['2027-01-04', '2027-01-05', '2027-01-09']) {
      await company.owner.post('/assignments', { userId, projectId, date, startTime: '07:00' });
    }
    server.setNow('2027-01-08 18:00');

    expect(await listWarnings()).toEqual([
      {
        type: 'scheduled_day_without_hours',
        date: '2027-01-05',
        path: `/time-entries/new?userId=${userId}&projectId=${projectId}&date=2027-01-05`,
      },
    ]);
  });

  it('a phone that last synced within the period is flagged', async () => {
    await company.worker.post('/clock/sync', { hasEmptyQueue: true });
    server.setNow('2027-01-11 08:00');

    expect(await listWarnings()).toMatchObject([{ type: 'phone_not_synced' }]);
  });

  it('a phone that has synced since the period is not flagged', async () => {
    server.setNow('2027-01-11 08:00');

    await company.worker.post('/clock/sync', { hasEmptyQueue: true });

    expect(await listWarnings()).toEqual([]);
  });

  it('a pending correction request links to its decision', async () => {
    const { id } = await company.worker.post('/correction-requests', {
      projectId: company.project.id,
      clockIn: toInstant('2027-01-05 07:00'),
      clockOut: toInstant('2027-01-05 15:00'),
    });

    expect(await listWarnings()).toEqual([
      { type: 'pending_correction', date: '2027-01-05', path: `/time-fixes/${id}` },
    ]);
  });
});

describe('earlier hours without a statement', () => {
  const listNextWarnings = async () => (await previewStatement(company, getWeekPeriod('2027-01-11'))).warnings;

  it('link to the statement of their week', async () => {
    await addWorkDays(company, '2026-12-28', [8]);
    await issueStatement(company, getWeekPeriod('2026-12-28'));

    expect(await listNextWarnings()).toEqual([
      {
        type: 'unissued_hours',
        date: '2027-01-04',
        path: `/pay-statements/issue?from=2027-01-04&to=2027-01-10&userId=${company.worker.id}`,
      },
    ]);
  });

  it('raise no warning when they precede the company’s first statement', async () => {
    await addWorkDays(company, '2026-12-28', [8]);
    await issueStatement(company);

    expect(await listNextWarnings()).toEqual([]);
  });
});
