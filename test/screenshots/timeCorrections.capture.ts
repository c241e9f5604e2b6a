import { requestCorrection } from '../support/correctionFixtures';
import { addEntry, clockIn, clockOut, createCompany } from '../support/fixtures';
import { toInstant } from '../support/testTime';
import { test } from './screenshotTest';

test('deciding a request', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/time-fixes');
  await capture('time-fixes');
  await page.getByRole('button', { name: 'Joe Banks' }).click();
  await capture('time-fix');
  await page.getByRole('button', { name: t('timeFixes.adjust') }).click();
  await capture('time-fix-adjust');
  await page.getByRole('button', { name: t('common.back') }).click();
  await page.getByRole('button', { name: t('timeFixes.decline') }).click();
  await capture('time-fix-decline');
});

test('making a request @phone', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.joe, '/time-fixes');
  await capture('time-fixes-worker');
  await openScreen(seed.users.joe, '/time-log');
  await capture('time-fix-in-log');
  await page.getByRole('button', { name: t('timeFixes.ask') }).click();
  await capture('time-fix-choose');
  await page.getByRole('button', { name: t('timeFixes.addMissedShift') }).click();
  await capture('time-fix-missed-shift');
});

test('adjusted request', async ({ server, openScreen, capture }) => {
  const company = await createCompany(server);
  const { owner } = company;
  await openScreen(owner, '/time-fixes');
  await capture('time-fixes-empty');

  const entry = await addEntry(company, '2027-01-07 07:00', '15:00');
  const { id } = await requestCorrection(company, '2027-01-07 07:00', '17:00', { timeEntryId: entry.id });
  await owner.post(`/correction-requests/${id}/approve`, {
    clockOut: toInstant('2027-01-07 16:30'),
    decisionNote: 'We locked up at 4:30.',
  });
  await openScreen(owner, `/time-fixes/${id}`);
  await capture('time-fix-approved');
  await openScreen(owner, `/time-entries/${entry.id}`);
  await capture('shift-history');
  await owner.delete(`/time-entries/${entry.id}`);
  await capture('shift-removed');
});

test('office edits', async ({ page, t, server, openScreen, capture }) => {
  const company = await createCompany(server);
  const upload = await clockIn(company, '2027-01-06 20:00');
  await openScreen(company.owner, '/time-entries/new');
  await capture('shift-new');
  await openScreen(company.owner, `/time-entries/${upload.id}/edit`);
  await capture('shift-edit-open');
  await openScreen(company.owner, `/time-entries/${upload.id}`);
  await capture('shift-overdue');

  await clockOut(company, { ...upload, needsReview: true }, '2027-01-07 04:00');
  await capture('shift-to-confirm');
  await page.getByRole('button', { name: t('timeEntry.edit') }).click();
  await capture('shift-edit-overnight');
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: t('common.save') }).click();
  await capture('shift-edit-error');
});
