import { HOUR_MS } from '@finish-tally/core/calendar';
import { beforeEach, describe, expect, it } from 'vitest';
import { addEntry, clockIn, createCompany, createProject, createWorker } from '../support/fixtures';
import { addWorkDays } from '../support/payrollFixtures';
import { setUpTestServer } from '../support/setUpTestServer';
import { toInstant } from '../support/testTime';

const COORDINATES = { inLat: 39.7589, inLng: -84.1916 };
const server = await setUpTestServer();
let company;
beforeEach(async () => void (company = await createCompany(server)));

const getTimesheet = (filter = {}) =>
  company.owner.get('/timesheets', { from: '2027-01-04', to: '2027-01-10', ...filter });
const listHours = (days) => days.map(({ durationMs }) => durationMs / HOUR_MS);

it('gives each worker’s daily hours, overtime and gross pay', async () => {
  await addWorkDays(company);

  const { rows } = await getTimesheet();

  expect(rows).toMatchObject([{ regularMs: 40 * HOUR_MS, overtimeMs: 2 * HOUR_MS, costCents: 86_000 }]);
  expect(listHours(rows[0].days)).toEqual([8, 8, 8, 8, 10, 0, 0]);
});

it('splits an overnight entry at local midnight', async () => {
  await addEntry(company, '2027-01-05 20:00', '2027-01-06 04:00');

  expect(listHours((await getTimesheet()).dayTotals)).toEqual([0, 4, 4, 0, 0, 0, 0]);
});

it('counts an open entry up to now', async () => {
  await clockIn(company, '2027-01-08 14:00');

  expect((await getTimesheet()).totals).toMatchObject({ durationMs: 4 * HOUR_MS, costCents: 8000 });
});

it('lists a deactivated worker only in periods with their hours', async () => {
  await addWorkDays(company, '2027-01-04', [8]);
  await company.owner.delete(`/users/${company.worker.id}`);

  expect((await getTimesheet()).rows).toMatchObject([{ userName: 'Luis Ortega', active: false }]);
  expect((await getTimesheet({ from: '2027-01-05' })).rows).toEqual([]);
});

it('keeps the week’s overtime under a project filter', async () => {
  const project = await createProject(company.owner, { name: 'Oakview Dental' });
  await addWorkDays(company, '2027-01-04', [10, 10, 10, 10]);
  await addWorkDays({ ...company, project }, '2027-01-08', [2]);

  expect(await getTimesheet({ projectId: project.id })).toMatchObject({
    totals: { regularMs: 0, overtimeMs: 2 * HOUR_MS, costCents: 6000 },
    projects: [{ name: 'Oakview Dental', durationMs: 2 * HOUR_MS }],
  });
});

it('filters by worker', async () => {
  const colleague = await createWorker(company.owner, { name: 'Dana Reed' });
  await addWorkDays(company);

  expect(await getTimesheet({ userId: colleague.id })).toMatchObject({
    rows: [{ userName: 'Dana Reed' }],
    totals: { costCents: 0 },
  });
});

describe('flags', () => {
  const getFridayFlags = async () => (await getTimesheet()).rows[0].days[4].flags;

  it('marks an open entry without a location', async () => {
    await clockIn(company, '2027-01-08 14:00');

    expect(await getFridayFlags()).toEqual(['open', 'noLocation']);
  });

  it('marks an entry open for more than 16 hours for review', async () => {
    await clockIn(company, '2027-01-08 01:00', COORDINATES);

    expect(await getFridayFlags()).toEqual(['needsReview', 'open']);
  });

  it('marks an edited entry', async () => {
    const { id } = await clockIn(company, '2027-01-08 07:00', COORDINATES);
    await company.owner.patch(`/time-entries/${id}`, { clockOut: toInstant('2027-01-08 15:00') });

    expect(await getFridayFlags()).toEqual(['edited']);
  });

  it('marks time without a rate, and reports it beside the total', async () => {
    company = await createCompany(server, { worker: { hourlyRateCents: null } });
    await addWorkDays(company, '2027-01-08', [8]);

    expect(await getFridayFlags()).toEqual(['rateNeeded']);
    expect((await getTimesheet()).totals).toMatchObject({ costCents: 0, unpricedMs: 8 * HOUR_MS });
  });

  it('marks a pending request on its local date', async () => {
    server.setNow('2027-01-09 09:00');
    const times = { clockIn: toInstant('2027-01-08 20:00'), clockOut: toInstant('2027-01-08 23:00') };
    await company.worker.post('/correction-requests', { projectId: company.project.id, ...times });

    expect(await getFridayFlags()).toEqual(['pendingRequest']);
  });
});
