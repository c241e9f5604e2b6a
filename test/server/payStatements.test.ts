import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { addEntry, createCompany, createWorker } from '../support/fixtures';
import { addPayRate, addWorkDays, getWeekPeriod, issueStatement, previewStatement } from '../support/payrollFixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompany(server);
  server.setNow('2027-01-25 09:00');
});

describe('figures', () => {
  it('42 hours at $20 are 5 days, 40 regular hours, 2 overtime hours and $860', async () => {
    await addWorkDays(company);

    expect(await issueStatement(company)).toMatchObject({
      days: 5,
      regHours: 40,
      otHours: 2,
      doubleTimeHours: 0,
      lines: [
        { type: 'regular', rateCents: 2000, multiplier: 1, hours: 40, amountCents: 80_000 },
        { type: 'overtime', rateCents: 2000, multiplier: 1.5, hours: 2, amountCents: 6000 },
      ],
      totalCents: 86_000,
    });
  });

  it('gives each rate its own line', async () => {
    await addPayRate(company, 2400, '2027-01-05');
    await addWorkDays(company, '2027-01-04', [8, 8]);

    expect((await previewStatement(company)).lines).toMatchObject([
      { rateCents: 2000, amountCents: 16_000 },
      { rateCents: 2400, amountCents: 19_200 },
    ]);
  });

  it('gives the weighted-average supplement its own line after a rate cut', async () => {
    await addPayRate(company, 1000, '2027-01-08');
    await addWorkDays(company, '2027-01-04', [10, 10, 10, 10, 10]);

    // The average rate is $18, so 10 overtime hours earn a $90 premium instead of $50.
    expect(await previewStatement(company)).toMatchObject({
      lines: [{ amountCents: 80_000 }, { amountCents: 15_000 }, { type: 'overtimeSupplement', amountCents: 4000 }],
      totalCents: 99_000,
    });
  });

  it('shows double time under the California rule', async () => {
    company = await createCompany(server, { owner: { overtimeRule: 'california' } });
    await addWorkDays(company, '2027-01-04', [13]);

    expect(await previewStatement(company)).toMatchObject({ otHours: 4, doubleTimeHours: 1, totalCents: 32_000 });
  });

  it('takes overtime from the whole week when the period cuts it', async () => {
    await addWorkDays(company);

    const preview = await previewStatement(company, { periodStart: '2027-01-08', periodEnd: '2027-01-15' });

    expect(preview).toMatchObject({ days: 1, regHours: 8, otHours: 2, totalCents: 22_000 });
  });

  it('counts a date with two entries as one day', async () => {
    await addEntry(company, '2027-01-04 07:00', '12:00');
    await addEntry(company, '2027-01-04 12:30', '15:30');

    expect((await previewStatement(company)).days).toBe(1);
  });

  it('divides a shift across the end of a period between both statements', async () => {
    await addWorkDays(company, '2027-01-04', [8, 8, 8, 8, 8]);
    await addEntry(company, '2027-01-10 22:00', '2027-01-11 02:00');

    expect(await issueStatement(company)).toMatchObject({ days: 6, otHours: 2, totalCents: 86_000 });
    expect(await issueStatement(company, getWeekPeriod('2027-01-11'))).toMatchObject({
      days: 0,
      regHours: 2,
      shifts: [{ date: '2027-01-10', startTime: '22:00', endTime: '02:00', isPartial: true }],
      totalCents: 4000,
    });
  });

  it.each([
    ['ends before it starts', '2027-01-03'],
    ['is longer than 366 days', '2028-01-05'],
  ])('refuses a period that %s', async (_name, periodEnd) => {
    const request = previewStatement(company, { periodStart: '2027-01-04', periodEnd });

    await expect(request).rejects.toMatchObject({ status: 400 });
  });
});

describe('issuing', () => {
  let entries;
  beforeEach(async () => void (entries = await addWorkDays(company)));
  const listStatements = async (user = company.owner) => (await user.get('/pay-statements')).items;

  it('keeps an issued statement unchanged when its entries change', async () => {
    const statement = await issueStatement(company);

    await company.owner.delete(`/time-entries/${entries[0].id}`);

    expect(await company.worker.get(`/pay-statements/${statement.id}`)).toEqual(statement);
  });

  it('returns the same statement for a retried id', async () => {
    const fields = { ...getWeekPeriod(), id: randomUUID() };

    expect(await issueStatement(company, fields)).toEqual(await issueStatement(company, fields));
  });

  it('issues one statement for concurrent requests', async () => {
    await Promise.allSettled([issueStatement(company), issueStatement(company), issueStatement(company)]);

    expect(await listStatements()).toHaveLength(1);
  });

  it('refuses a total that changed after the preview', async () => {
    const request = issueStatement(company, { ...getWeekPeriod(), expectedTotalCents: 80_000 });

    await expect(request).rejects.toMatchObject({ code: 'pay_statement_changed', details: { totalCents: 86_000 } });
  });

  it('reissues the period of a void statement at its current price', async () => {
    await company.owner.post(`/pay-statements/${(await issueStatement(company)).id}/void`);
    await company.owner.delete(`/time-entries/${entries[4].id}`);

    expect(await issueStatement(company)).toMatchObject({ adjustmentCents: 0, totalCents: 64_000 });
  });

  it('hides a statement from another worker', async () => {
    const { id } = await issueStatement(company);
    const colleague = await createWorker(company.owner);

    expect(await listStatements(colleague)).toEqual([]);
    await expect(colleague.download(`/pay-statements/${id}/pdf`)).rejects.toMatchObject({ status: 404 });
  });

  it('the database refuses an overlapping period', async () => {
    const { database } = server.dependencies;
    const row = await database('payStatements')
      .where({ id: (await issueStatement(company)).id })
      .first();
    const overlappingRow = { ...row, id: randomUUID(), lines: '[]', shifts: '[]', ...getWeekPeriod('2027-01-10') };

    await expect(database('payStatements').insert(overlappingRow)).rejects.toThrow('pay_period_overlap');
  });

  it('the database refuses a change to an issued statement', async () => {
    const { id } = await issueStatement(company);

    await expect(server.dependencies.database('payStatements').where({ id }).update({ days: 6 })).rejects.toThrow(
      'immutable',
    );
  });

  describe('for the whole crew', () => {
    let colleague;
    beforeEach(async () => {
      colleague = {
        ...company,
        worker: await createWorker(company.owner, { name: 'Dana Reed', hourlyRateCents: null }),
      };
      await addWorkDays(colleague, '2027-01-04', [8]);
    });
    const issuePayRun = () =>
      company.owner.post('/pay-runs', {
        ...getWeekPeriod(),
        payees: [{ userId: company.worker.id }, { userId: colleague.worker.id }],
      });

    it('previews everyone with hours, with what blocks each', async () => {
      expect((await company.owner.get('/pay-runs/preview', getWeekPeriod())).items).toMatchObject([
        { userName: 'Dana Reed', blockers: [{ type: 'rate_needed' }] },
        { userName: 'Luis Ortega', blockers: [], totalCents: 86_000 },
      ]);
    });

    it('issues a statement for each payee', async () => {
      await addPayRate(colleague, 2800, '2027-01-01');

      await issuePayRun();

      expect(await listStatements(company.worker)).toMatchObject([{ totalCents: 86_000 }]);
      expect(await listStatements(colleague.worker)).toMatchObject([{ totalCents: 22_400 }]);
    });

    it('issues none when one payee is blocked', async () => {
      await expect(issuePayRun()).rejects.toMatchObject({ details: { userName: 'Dana Reed' } });

      expect(await listStatements()).toEqual([]);
    });
  });
});
