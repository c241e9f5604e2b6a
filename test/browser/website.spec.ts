import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { test } from '../support/browserTest';
import { createOwner, generateEmail, inviteUser, TEST_PASSWORD } from '../support/fixtures';
import { requestResetPath, signInBrowser } from '../support/websiteFixtures';

test('an owner goes from sign-up through an expired trial to an active plan', async ({ page, server, setNow }) => {
  await page.goto(server.url);
  await page.getByRole('link', { name: 'Start free for 30 days' }).click();
  await page.getByLabel('Company name').fill('Brightside Painting');
  await page.getByLabel('Your name').fill('Maria Santos');
  await page.getByLabel('Email').fill(generateEmail());
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByLabel('State').selectOption('California');
  await expect(page.getByText('California overtime')).toBeVisible();
  await page.getByRole('button', { name: 'Start free trial' }).click();
  await expect(page.getByText('Invite your crew')).toBeVisible();
  const { company } = await (await page.request.get(`${server.url}/me`)).json();
  expect(company).toMatchObject({ timeZone: 'Pacific/Honolulu', overtimeRule: 'california' });

  await setNow('2027-02-08 09:00');
  await page.reload();
  await expect(page.getByText('read-only')).toBeVisible();

  await page.goto(`${server.url}/account`);
  await page.getByRole('button', { name: 'Choose the plan' }).click();
  await expect(page.getByRole('status')).toContainText('Your plan is active.');
  await page.getByRole('link', { name: 'Dashboard' }).click();
  await expect(page.getByText('Invite your crew')).toBeVisible();
  await expect(page.getByText('read-only')).toBeHidden();
});

test('an office user who joins by invite is refused a plan change', async ({ page, context, server }) => {
  const owner = await createOwner(server);
  const { inviteCode } = await inviteUser(owner, { role: 'office' });
  // The owner's tab stays open on a shared computer, so its form is sent with the office user's cookie.
  const ownerTab = await context.newPage();
  await signInBrowser(ownerTab, owner);
  await ownerTab.goto(`${server.url}/account`);

  await page.goto(`${server.url}/invite/${inviteCode}`);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Join and open the dashboard' }).click();
  await expect(page.getByText('Create a project')).toBeVisible();
  await page.goto(`${server.url}/account`);
  await expect(page.getByText('Only the owner can change the plan.')).toBeVisible();

  await ownerTab.getByRole('button', { name: 'Choose the plan' }).click();
  await expect(ownerTab.getByRole('heading', { name: 'Your login cannot do that' })).toBeVisible();
});

test('a dashboard link leads through sign-in and back to its screen', async ({ page, server }) => {
  const { email } = await createOwner(server);

  await page.goto(`${server.url}/app/projects`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
});

test('every page fits 320 px and passes axe-core in both color schemes', async ({ page, server }) => {
  const owner = await createOwner(server);
  const { inviteCode } = await inviteUser(owner, { role: 'office' });
  const paths = [
    '/',
    '/sign-up',
    '/sign-in',
    '/forgot-password',
    '/account?lang=es',
    `/invite/${inviteCode}`,
    '/unknown',
  ];
  await signInBrowser(page, owner);
  await page.setViewportSize({ width: 320, height: 640 });

  for (const path of [...paths, await requestResetPath(server, owner)]) {
    await page.goto(server.url + path);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(320);
    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      expect((await new AxeBuilder({ page }).analyze()).violations, `${path} ${colorScheme}`).toEqual([]);
    }
  }
});
