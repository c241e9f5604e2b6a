import { addDays, MINUTE_MS, toEpochMs, toIsoString } from '@finish-tally/core/calendar';
import { listCompanyWeeks } from '@finish-tally/core/pricing/companyWeek';
import { priceWeek } from '@finish-tally/core/pricing/priceWeek';
import { OVERTIME_RULES } from '@finish-tally/core/pricing/pricingTypes';
import { sortBy, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { createCompany, createProject } from '../support/fixtures';
import { addPayRate, issueStatement } from '../support/payrollFixtures';
import { setUpTestServer } from '../support/setUpTestServer';
import { toInstant } from '../support/testTime';

const SEED = 20_270_108;
const SCENARIO_COUNT = 12;
/** Holds the end of daylight-saving time, on 2026-11-01. */
const RANGE = { from: '2026-10-26', to: '2026-11-15' };
/** These cover RANGE and cut its weeks. Entries end before the last period, which settles what is still owed. */
const PERIODS = [
  { periodStart: '2026-10-26', periodEnd: '2026-10-28' },
  { periodStart: '2026-10-29', periodEnd: '2026-10-31' },
  { periodStart: '2026-11-01', periodEnd: '2026-11-08' },
  { periodStart: '2026-11-09', periodEnd: '2026-11-15' },
];
const EXPECTED_REFUSALS = ['time_entry_overlap', 'pay_rate_date_taken', 'pay_statement_blocked'];

const server = await setUpTestServer();

const operationArbitrary = fc.record({
  type: fc.constantFrom('add', 'add', 'add', 'add', 'add', 'edit', 'edit', 'delete', 'rate', 'issue', 'issue', 'void'),
  index: fc.nat(1000),
  startSecond: fc.nat(10 * 86_400),
  durationMinutes: fc.integer({ min: 2, max: 15 * 60 }),
  rateCents: fc.integer({ min: 725, max: 6000 }),
});
const scenarios = fc.sample(
  fc.record({
    overtimeRule: fc.constantFrom(...OVERTIME_RULES),
    operations: fc.array(operationArbitrary, { minLength: 50, maxLength: 50 }),
  }),
  { seed: SEED, numRuns: SCENARIO_COUNT, unbiased: true },
);

function ignoreRefusal(error) {
  if (!EXPECTED_REFUSALS.includes(error.code)) throw error;
}

async function applyOperation(company, projects, { type, index, startSecond, durationMinutes, rateCents }) {
  const { owner, worker } = company;
  const startMs = toEpochMs(toInstant(`${RANGE.from} 00:00`)) + startSecond * 1000;
  const entry = {
    projectId: projects[index % projects.length].id,
    clockIn: toIsoString(startMs),
    clockOut: toIsoString(startMs + durationMinutes * MINUTE_MS),
  };
  if (type === 'add') return owner.post(`/users/${worker.id}/time-entries`, entry);
  if (type === 'rate') return addPayRate(company, rateCents, addDays(RANGE.from, index % 10));
  if (type === 'issue') return issueStatement(company, PERIODS[index % (PERIODS.length - 1)]);

  const listPath = type === 'void' ? '/pay-statements' : '/time-entries';
  const { items } = await owner.get(listPath);
  if (items.length === 0) return;
  const path = `${listPath}/${sortBy(items, ['clockIn', 'periodStart', 'voidedAt'])[index % items.length].id}`;
  if (type === 'void') return owner.post(`${path}/void`);
  return type === 'edit' ? owner.patch(path, entry) : owner.delete(path);
}

describe.each(scenarios)(
  'after random edits, rates, statements and voids (%#, $overtimeRule)',
  ({ overtimeRule, operations }) => {
    let company;
    let freshCosts;
    let expectedCents;

    beforeAll(async () => {
      company = await createCompany(server, { owner: { overtimeRule }, worker: { hourlyRateCents: 1733 } });
      const projects = [company.project, await createProject(company.owner)];
      for (const operation of operations) await applyOperation(company, projects, operation).catch(ignoreRefusal);
      for (const period of PERIODS) await issueStatement(company, period).catch(ignoreRefusal);

      const settings = (await company.owner.get('/me')).company;
      const record = {
        entries: (await company.owner.get('/time-entries')).items,
        rates: await server.dependencies.database('payRates').where({ userId: company.worker.id }),
        timeZone: settings.timeZone,
        nowMs: 0,
      };
      freshCosts = listCompanyWeeks(RANGE, settings).flatMap((week) => priceWeek(record, week));
      expectedCents = sumBy(freshCosts, (cost) => cost.costCents);
    });

    it('stored costs equal a fresh pricing', async () => {
      const storedCosts = await server.dependencies.database('laborCosts').where({ userId: company.worker.id });

      expect(freshCosts).not.toEqual([]);
      expect(sortBy(storedCosts, ['timeEntryId', 'date'])).toMatchObject(sortBy(freshCosts, ['timeEntryId', 'date']));
    });

    it('job costs, the timesheet and the statements agree to the cent', async () => {
      const projects = (await company.owner.get('/projects')).items;
      const statements = (await company.owner.get('/pay-statements')).items.filter(({ voidedAt }) => !voidedAt);

      expect(sumBy(projects, (project) => project.laborCostCents)).toBe(expectedCents);
      expect((await company.owner.get('/timesheets', RANGE)).totals.costCents).toBe(expectedCents);
      expect(sumBy(statements, (statement) => statement.totalCents)).toBe(expectedCents);
    });

    it('each statement’s lines and adjustment add up to its total', async () => {
      const statements = await server.dependencies.database('payStatements').where({ userId: company.worker.id });

      const sums = statements.map(
        ({ lines, adjustmentCents }) => sumBy(lines, (line) => line.amountCents) + adjustmentCents,
      );
      expect(sums).toEqual(statements.map(({ totalCents }) => totalCents));
    });
  },
);
