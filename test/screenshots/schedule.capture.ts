import { setPreviewControl } from '../support/browserTest';
import { createCompany, createOwner, createProject } from '../support/fixtures';
import { createAssignment } from '../support/scheduleFixtures';
import { test } from './screenshotTest';

const LONG_PROJECT_NAME = 'Riverside Community Library, second-floor reading room walls';

test('board and form', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/schedule');
  await capture('schedule-board');
  await page.getByRole('button', { name: t('schedule.assignCrew') }).click();
  await page.getByRole('checkbox', { name: 'Luis Ortega' }).click();
  await capture('schedule-assign');
  await page.getByRole('checkbox', { name: 'Luis Ortega' }).click();
  await page.getByRole('button', { name: t('schedule.saveAndNotify') }).click();
  await capture('schedule-assign-errors');
});

test('a later day @phone', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/schedule');
  await page.getByRole('radio').nth(3).click();
  await capture('schedule-board-monday');
  await page.getByRole('button', { name: t('schedule.copy') }).click();
  await capture('schedule-copy');
});

test('double booking', async ({ page, t, server, openScreen, capture }) => {
  const company = await createCompany(server);
  const { id: projectId } = await createProject(company.owner, { name: LONG_PROJECT_NAME });
  await createAssignment(company, { date: '2027-01-08' });
  await createAssignment(company, { date: '2027-01-08', projectId });
  await openScreen(company.owner, '/schedule');
  await capture('schedule-double-booked');
  await page.getByRole('button', { name: 'Maple St. repaint' }).click();
  await capture('schedule-edit');
  await page.getByRole('button', { name: t('schedule.remove') }).click();
  await capture('schedule-remove');
});

test('empty states', async ({ context, server, openScreen, capture }) => {
  await context.grantPermissions([]);
  const owner = await createOwner(server);
  await openScreen(owner, '/schedule');
  await capture('schedule-board-empty');
  await openScreen(owner, '/notifications');
  await capture('schedule-notifications-empty');
});

test('a worker without assignments @phone', async ({ server, openScreen, capture }) => {
  await openScreen((await createCompany(server)).worker, '/schedule');
  await capture('schedule-worker-empty');
});

test("a worker's schedule @phone", async ({ page, seed, openScreen, capture }) => {
  await openScreen(seed.users.luis, '/schedule');
  await capture('schedule-worker');
  await setPreviewControl(page, 'offline', true);
  await capture('schedule-worker-offline');
});

test("a worker's notifications @phone", async ({ seed, openScreen, capture }) => {
  await openScreen(seed.users.luis, '/notifications');
  await capture('schedule-notifications-worker');
});

test("the office's notifications", async ({ seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/notifications');
  await capture('schedule-notifications-office');
});
