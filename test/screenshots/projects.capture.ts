import { setPreviewControl } from '../support/browserTest';
import { createCompany, createOwner } from '../support/fixtures';
import { test } from './screenshotTest';

test('dashboard', async ({ seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/today');
  await capture('dashboard');
});

test('offline dashboard and drawer @phone', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/today');
  await page.getByText('Dana Reed').first().waitFor();
  await setPreviewControl(page, 'offline', true);
  await capture('dashboard-offline');
  await page.getByRole('button', { name: t('navigation.openMenu') }).click();
  await capture('drawer');
});

test('new company', async ({ server, openScreen, capture }) => {
  const owner = await createOwner(server);
  await openScreen(owner, '/today');
  await capture('dashboard-empty');
  await openScreen(owner, '/projects');
  await capture('projects-empty');
});

test('projects', async ({ page, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/projects');
  await capture('projects');
  await page.getByRole('searchbox').fill('zebra');
  await capture('projects-no-matches');
});

test('loading and failing', async ({ page, seed, openScreen, capture }) => {
  await page.route(/\/projects\?/, () => undefined);
  await openScreen(seed.users.maria, '/projects');
  await capture('projects-loading', { isLoading: true });
  await page.route(/\/projects\?/, (route) => route.abort());
  await page.reload();
  await capture('projects-error');
});

test('lapsed plan', async ({ server, setNow, openScreen, capture }) => {
  const { owner } = await createCompany(server, { project: { contractBaseCents: 123_456_789 } });
  await setNow('2027-03-01 09:00');
  await openScreen(owner, '/projects');
  await capture('projects-read-only');
});

test('project', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, `/projects/${seed.projectIds.maple}`);
  await capture('project');
  await page.getByRole('button', { name: t('common.more') }).click();
  await capture('project-menu');
  await page.getByRole('menuitem', { name: t('projects.edit') }).click();
  await capture('project-edit');
});

test('new project', async ({ page, t, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/projects/new');
  await page.getByRole('textbox', { name: t('projectForm.contract') }).fill('12,50');
  await page.getByRole('button', { name: t('projects.create') }).click();
  await capture('project-new-errors');
  await page.getByRole('button', { name: t('common.back') }).click();
  await capture('project-discard');
});
