import { clockIn, createCompany, createOwner, createWorker } from '../support/fixtures';
import { addPayRate, addWorkDays, getWeekPeriod, issueStatement } from '../support/payrollFixtures';
import { test } from './screenshotTest';

const WEEK_QUERY = 'from=2027-01-04&to=2027-01-10';

/** A California company with double time, a rate cut, an adjustment, an overdue entry and a missing rate. */
async function createCompanyWithProblems(server) {
  const company = await createCompany(server, { owner: { overtimeRule: 'california' } });
  await addWorkDays(company, '2026-12-28', [8]);
  await issueStatement(company, getWeekPeriod('2026-12-28'));
  await addWorkDays(company, '2026-12-29', [3]);
  await addWorkDays(company, '2027-01-04', [8, 8, 13]);
  await addPayRate(company, 1800, '2027-01-06');

  const worker = await createWorker(company.owner, { name: 'Ana María López Ruiz', hourlyRateCents: null });
  await addWorkDays({ ...company, worker }, '2027-01-04', [8]);
  await clockIn({ ...company, worker }, '2027-01-07 07:00');
  return company;
}

test('a worker’s statements', async ({ page, seed, openScreen, capture }) => {
  await openScreen(seed.users.luis, '/pay-statements');
  await capture('payroll-worker-list');
  await page.getByRole('button', { name: /\$/ }).first().click();
  await capture('payroll-statement');
});

test('issuing', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/pay-statements');
  await capture('payroll-office-list');
  await page.getByRole('button', { name: t('payRun.open') }).click();
  await capture('payroll-run');
  await page.getByRole('button', { name: t('payRun.issueCount', { count: 5 }) }).click();
  await capture('payroll-run-confirm');
  await page.getByRole('button', { name: t('common.cancel') }).click();
  await page.getByRole('button', { name: `${t('period.label')}:` }).click();
  await capture('payroll-period');
});

test('problems and voiding', async ({ server, openScreen, capture }) => {
  const company = await createCompanyWithProblems(server);
  await openScreen(company.owner, `/pay-statements/issue?${WEEK_QUERY}`);
  await capture('payroll-run-blocked');
  await openScreen(company.owner, `/pay-statements/issue?${WEEK_QUERY}&userId=${company.worker.id}`);
  await capture('payroll-preview');
  const { id } = await issueStatement(company);
  await company.owner.post(`/pay-statements/${id}/void`);
  await openScreen(company.owner, `/pay-statements/${id}`);
  await capture('payroll-statement-void');
});

test('no statements', async ({ server, openScreen, capture }) => {
  const owner = await createOwner(server);
  await openScreen(owner, '/pay-statements');
  await capture('payroll-empty');
  await openScreen(owner, '/pay-statements/issue');
  await capture('payroll-run-empty');
});

test('timesheets @desktop', async ({ page, server, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/timesheets');
  await capture('timesheets');
  await page.getByRole('button', { name: 'Joe Banks, Thu, Jan 7' }).click();
  await capture('timesheets-day');
  await openScreen(seed.users.maria, '/timesheets?from=2026-12-01&to=2026-12-31');
  await capture('timesheets-month');
  await openScreen((await createCompanyWithProblems(server)).owner, '/timesheets');
  await capture('timesheets-flags');
  await openScreen(await createOwner(server), '/timesheets');
  await capture('timesheets-empty');
});

test('reports @desktop', async ({ page, t, server, seed, openScreen, capture }) => {
  await openScreen((await createCompanyWithProblems(server)).owner, `/reports?report=gusto&${WEEK_QUERY}`);
  await page.getByRole('button', { name: t('reports.download') }).scrollIntoViewIfNeeded();
  await capture('reports-gusto');
  await page.getByRole('button', { name: t('gusto.checkName') }).click();
  await capture('reports-gusto-name');
  await openScreen(seed.users.maria, '/reports?report=quickbooks&from=2026-12-01&to=2026-12-31');
  await capture('reports-quickbooks');
  await openScreen(seed.users.maria, '/reports');
  await capture('reports');
  await page.route(/\/exports\//, () => undefined);
  await page.getByRole('button', { name: t('reports.download') }).click();
  await capture('reports-progress', { isLoading: true });
});
