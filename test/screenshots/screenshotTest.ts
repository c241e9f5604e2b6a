import { createSession } from '@finish-tally/backend/services/auth/sessions';
import { seedCompany } from '@finish-tally/dev/seed/seedCompany';
import { createI18n } from '@finish-tally/frontend/src/locales/createI18n.ts';
import { test as browserTest } from '../support/browserTest';
import { createTestClient } from '../support/createTestClient';
import { TEST_TIME_ZONE } from '../support/testTime';

/** Covers the app's longest animation. */
const SETTLE_TIME_MS = 400;

/**
 * Adds to the browser fixtures:
 * - `seed`: the sample company's `projectIds`, and `users` such as `seed.users.maria`. Captures share it, so one
 *   that writes uses a company of its own from the fixtures.
 * - `t`: the app's text in this variant's language.
 * - `openScreen(user, path)`: the phone preview or, at desktop width, the web dashboard.
 * - `capture(name)`: waits for the network and writes `screenshots/<variant>/<name>.png`.
 */
export const test = browserTest.extend({
  initialTime: ['2027-01-08 11:20:36', { scope: 'worker' }],

  seed: [
    async ({ server, initialTime }, use) => {
      server.setNow(initialTime);
      const { database, getNow } = server.dependencies;
      const { actors, projectIds } = await seedCompany(server.dependencies, TEST_TIME_ZONE);
      const users = {};
      for (const [name, { userId }] of Object.entries(actors)) {
        const { token } = await createSession(database, userId, getNow());
        users[name] = { ...createTestClient(server, token), id: userId, token };
      }
      await use({ users, projectIds });
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  language: ({ locale }, use) => use(locale?.startsWith('es') ? 'es' : 'en'),

  t: ({ language }, use) => use(createI18n(language).t),

  openScreen: ({ openPhone, openDashboard, language }, use, { project }) =>
    use(async (user, path) => {
      await user?.patch('/me', { language });
      await (user && project.name === 'desktop' ? openDashboard(user, path) : openPhone(user, path));
    }),

  capture: ({ page }, use, { project }) => {
    const pendingRequests = new Set();
    page.on('request', (request) => pendingRequests.add(request));
    page.on('load', () => pendingRequests.clear());
    for (const event of ['requestfinished', 'requestfailed'])
      page.on(event, (request) => pendingRequests.delete(request));

    return use(async (name, { isLoading = false, fullPage = false } = {}) => {
      await page.getByRole('heading').first().waitFor();
      await page.mouse.move(0, 0);
      do await page.waitForTimeout(SETTLE_TIME_MS);
      while (pendingRequests.size > 0 && !isLoading);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png`, fullPage });
    });
  },
});
