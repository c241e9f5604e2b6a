import { createI18n } from '@finish-tally/frontend/src/locales/createI18n.ts';
import { expect } from '@playwright/test';
import { test as sampleCompanyTest } from '../support/sampleCompanyTest';

/** Covers the app's longest animation. */
const SETTLE_TIME_MS = 400;

/**
 * Adds to the sample company's fixtures:
 * - `t`: the app's text in this variant's language.
 * - `openScreen(user, path)`: the phone preview or, at desktop width, the web dashboard.
 * - `capture(name)`: waits for the network and writes `screenshots/<variant>/<name>.png`.
 * - `captureMail(name, recipient, subjectPattern)`: waits for that email and captures it.
 */
export const test = sampleCompanyTest.extend({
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

  captureMail: ({ server, page, capture }, use) =>
    use(async (name, recipient, subjectPattern = /./) => {
      const findMessage = () =>
        server.mailbox.messages.find(
          ({ recipients, subject }) => recipients.includes(recipient) && subjectPattern.test(subject),
        );
      await expect.poll(findMessage, { timeout: 30_000 }).toBeDefined();
      await page.setContent(findMessage().html);
      await capture(name, { fullPage: true });
    }),
});
