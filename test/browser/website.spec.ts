import { expect } from '@playwright/test';
import { test } from '../support/browserTest';
import { createOfficeUser, createOwner, generateEmail, inviteUser, TEST_PASSWORD } from '../support/fixtures';
import { listAxeViolations } from '../support/listAxeViolations';
import { requestResetPath, signInBrowser } from '../support/websiteFixtures';

test("sign-up creates a company with the browser's zone and the state's overtime rule", async ({ page, server }) => {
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
});

test('choosing the plan ends the read-only state of an expired trial', async ({
  page,
  server,
  setNow,
  openDashboard,
}) => {
  const owner = await createOwner(server);
  await setNow('2027-02-08 09:00');
  await openDashboard(owner, '/today');
  await expect(page.getByText('read-only')).toBeVisible();

  await page.goto(`${server.url}/account`);
  await page.getByRole('button', { name: 'Choose the plan' }).click();
  await expect(page.getByRole('status')).toContainText('Your plan is active.');
  await page.getByRole('link', { name: 'Dashboard' }).click();
  await expect(page.getByText('Invite your crew')).toBeVisible();
  await expect(page.getByText('read-only')).toBeHidden();
});

test('an invite link leads an office user to the dashboard', async ({ page, server }) => {
  const { inviteCode } = await inviteUser(await createOwner(server), { role: 'office' });

  await page.goto(`${server.url}/invite/${inviteCode}`);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Join and open the dashboard' }).click();

  await expect(page.getByText('Create a project')).toBeVisible();
});

test('the account page tells an office user that only the owner changes the plan', async ({ page, server }) => {
  await signInBrowser(page, await createOfficeUser(await createOwner(server)));

  await page.goto(`${server.url}/account`);

  await expect(page.getByText('Only the owner can change the plan.')).toBeVisible();
});

test("the owner's open plan form is refused once an office user has signed in", async ({ page, server }) => {
  const owner = await createOwner(server);
  await signInBrowser(page, owner);
  await page.goto(`${server.url}/account`);
  await signInBrowser(page, await createOfficeUser(owner));

  await page.getByRole('button', { name: 'Choose the plan' }).click();

  await expect(page.getByRole('heading', { name: 'Your login cannot do that' })).toBeVisible();
});

test('a dashboard link leads through sign-in and back to its screen', async ({ page, server }) => {
  const { email } = await createOwner(server);

  await page.goto(`${server.url}/app/projects`);
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
});

test.describe('every page', () => {
  let paths;

  test.use({ viewport: { width: 320, height: 640 } });

  test.beforeEach(async ({ page, server }) => {
    const owner = await createOwner(server);
    const { inviteCode } = await inviteUser(owner, { role: 'office' });
    const emailedPaths = [`/invite/${inviteCode}`, await requestResetPath(server, owner)];
    paths = ['/', '/sign-up', '/sign-in', '/forgot-password', '/account?lang=es', '/unknown', ...emailedPaths];
    await signInBrowser(page, owner);
  });

  test('fits 320 px', async ({ page, server }) => {
    for (const path of paths) {
      await page.goto(server.url + path);
      expect(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(320);
    }
  });

  test('passes axe-core', async ({ page, server }) => {
    for (const path of paths) {
      await page.goto(server.url + path);
      expect(await listAxeViolations(page), path).toEqual([]);
    }
  });
});
