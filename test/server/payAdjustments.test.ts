import { beforeEach, expect, it } from 'vitest';
import { addEntry, createCompany } from '../support/fixtures';
import { addPayRate, addWorkDays, getWeekPeriod, issueStatement } from '../support/payrollFixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const MONDAYS = ['2027-01-04', '2027-01-11', '2027-01-18'];
const server = await setUpTestServer();
let company;
let firstEntry;

// Each of the three weeks has one 8-hour day, worth $160.
beforeEach(async () => {
  company = await createCompany(server);
  server.setNow('2027-01-25 09:00');
  [[firstEntry]] = await Promise.all(MONDAYS.map((monday) => addWorkDays(company, monday, [8])));
});

const issueWeek = (weekIndex: number) => issueStatement(company, getWeekPeriod(MONDAYS[weekIndex]));
const voidStatement = ({ id }) => company.owner.post(`/pay-statements/${id}/void`);
const addLateHour = (weekIndex: number) => addEntry(company, `${MONDAYS[weekIndex]} 16:00`, '17:00');

it('pays a late shift on the next statement, and only there', async () => {
  await issueWeek(0);
  await addLateHour(0);

  expect(await issueWeek(1)).toMatchObject({ earningsCents: 16_000, adjustmentCents: 2000, totalCents: 18_000 });
  expect((await issueWeek(2)).adjustmentCents).toBe(0);
});

it('pays a back-dated raise for every issued period in one adjustment', async () => {
  await issueWeek(0);
  await issueWeek(1);
  await addPayRate(company, 2100, '2027-01-01');

  expect((await issueWeek(2)).adjustmentCents).toBe(1600);
});

it('deducts a paid entry that was deleted', async () => {
  await issueWeek(0);
  await company.owner.delete(`/time-entries/${firstEntry.id}`);

  expect((await issueWeek(1)).adjustmentCents).toBe(-16_000);
});

it('issues an adjustment for a period without hours', async () => {
  await issueWeek(2);
  await addLateHour(2);

  expect(await issueStatement(company, getWeekPeriod('2027-01-25'))).toMatchObject({ days: 0, totalCents: 2000 });
});

it('does not treat a skipped period as an adjustment', async () => {
  await issueWeek(0);

  expect((await issueWeek(2)).adjustmentCents).toBe(0);
});

it('pays an adjustment again when the statement that carried it is voided', async () => {
  await issueWeek(0);
  await addLateHour(0);
  await voidStatement(await issueWeek(1));

  expect((await issueWeek(2)).adjustmentCents).toBe(2000);
});

it('does not pay an adjusted shift twice when its own period is reissued', async () => {
  const firstStatement = await issueWeek(0);
  await addLateHour(0);
  await issueWeek(1);
  await voidStatement(firstStatement);

  expect(await issueWeek(0)).toMatchObject({ earningsCents: 18_000, adjustmentCents: -2000, totalCents: 16_000 });
});

it('pays a change once when periods are issued out of order', async () => {
  await issueWeek(1);
  await addLateHour(1);

  expect((await issueWeek(0)).adjustmentCents).toBe(2000);
  expect((await issueWeek(2)).adjustmentCents).toBe(0);
});
