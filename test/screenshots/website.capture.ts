import { createOfficeUser, createOwner, createWorker, inviteUser } from '../support/fixtures';
import { createWebsiteClient, requestResetPath, signInBrowser } from '../support/websiteFixtures';
import { test as screenshotTest } from './screenshotTest';

const test = screenshotTest.extend({
  /** Captures the whole of `path`, or of the open page. */
  capturePage: ({ page, server, capture }, use) =>
    use(async (name, path) => {
      if (path) await page.goto(server.url + path);
      await capture(`website-${name}`, { fullPage: true });
    }),
});

test('home page', async ({ page, server, capturePage }) => {
  await page.goto(server.url);
  await page.getByRole('figure').scrollIntoViewIfNeeded();
  await capturePage('home');
});

test('sign-up and sign-in', async ({ page, capturePage }) => {
  await capturePage('sign-in', '/sign-in');
  await capturePage('sign-up', '/sign-up');
  await page.getByRole('combobox').selectOption('California');
  await page.locator('form > button').click();
  await capturePage('sign-up-errors');
});

test('password reset', async ({ page, server, language, capturePage }) => {
  await capturePage('forgot-password', '/forgot-password');
  await page.getByRole('textbox').fill('nobody@example.com');
  await page.getByRole('button').click();
  await capturePage('reset-link-sent');
  await capturePage('reset-password', await requestResetPath(server, await createOwner(server, { language })));
  await capturePage('reset-link-invalid', '/reset-password/unknown');
});

test('invites', async ({ server, capturePage }) => {
  const owner = await createOwner(server);
  const officeUser = await inviteUser(owner, { role: 'office', name: 'Pat Nguyen' });
  await capturePage('invite-worker', `/invite/${(await inviteUser(owner)).inviteCode}`);
  await capturePage('invite-office', `/invite/${officeUser.inviteCode}`);
  await capturePage('invite-invalid', '/invite/UNKNOWN');
});

test('account', async ({ page, server, language, setNow, capturePage }) => {
  const owner = await createOwner(server, { language });
  for (const user of [await createWorker(owner), await createOfficeUser(owner), owner]) {
    await signInBrowser(page, user);
    await capturePage(`account-${user.role}`, `/account?lang=${language}`);
  }

  await setNow('2027-02-08 09:00');
  await capturePage('account-lapsed', '/account');
  await createWebsiteClient(server, owner).submitForm('/account/plan');
  await capturePage('account-active', '/account?notice=planChosen');

  await page.locator('summary').last().click();
  await page.locator('.danger').last().click();
  await page.waitForURL('**/delete-company');
  await page.locator('details').evaluateAll((sections) => sections.forEach((section) => (section.open = true)));
  await capturePage('account-forms');
});

test('messages', async ({ capturePage }) => {
  await capturePage('not-found', '/unknown');
  await capturePage('company-deleted', '/company-deleted');
});

test('server error', async ({ server, capturePage }) => {
  const { database } = server.dependencies;
  await database.schema.renameTable('passwordResets', 'renamedResets');
  await capturePage('server-error', '/reset-password/unknown');
  await database.schema.renameTable('renamedResets', 'passwordResets');
});
