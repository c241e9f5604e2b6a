import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { SESSION_COOKIE_NAME } from '@finish-tally/backend/middleware/sessionCookie';
import { allowCrossOrigin } from '@finish-tally/dev/server/allowCrossOrigin';
import { test as baseTest, type Page } from '@playwright/test';
import express from 'express';
import { createTestClient } from './createTestClient';
import { startTestServer, type TestServer } from './startTestServer';
import { DEFAULT_NOW, toInstant } from './testTime';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/dist', import.meta.url));

type SignedInUser = { token: string };
type PreviewControl = 'offline' | 'denyLocation' | 'denyCamera';

interface TestFixtures {
  /** Sets the time of both the server and the browser. */
  setNow: (localDateTime: string) => Promise<void>;
  /** Opens a screen of the web dashboard, signed in with the session cookie. */
  openDashboard: (user: SignedInUser, path: string, page?: Page) => Promise<void>;
  /** Opens a screen of the phone app's browser preview. `user` is null for the sign-in screens. */
  openPhone: (user: SignedInUser | null, path: string, page?: Page) => Promise<void>;
}

/** Operates a control of the preview, as dev/public/phone.html does. */
export function setPreviewControl(page: Page, name: PreviewControl, isOn: boolean) {
  return page.evaluate(
    ([key, value]) => {
      localStorage.setItem(key, value);
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    [`preview:${name}`, String(isOn)],
  );
}

/** Each Playwright worker has a real server, which serves the output of `npm run build:web`. */
export const test = baseTest.extend<TestFixtures, { server: TestServer; previewUrl: string; initialTime: string }>({
  initialTime: [DEFAULT_NOW, { scope: 'worker' }],

  server: [
    async ({ initialTime }, use) => {
      const server = await startTestServer({ wrapApp: allowCrossOrigin });
      server.setNow(initialTime);
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({ server }, use) => {
      const app = express().use(express.static(PREVIEW_DIRECTORY), (_request, response) =>
        response.sendFile('index.html', { root: PREVIEW_DIRECTORY }),
      );
      const { hostname } = new URL(server.url);
      const httpServer = app.listen(0, hostname);
      await once(httpServer, 'listening');
      await use(`http://${hostname}:${httpServer.address().port}`);
      httpServer.close();
    },
    { scope: 'worker' },
  ],

  setNow: [
    async ({ server, context, initialTime }, use) => {
      async function setNow(localDateTime: string) {
        server.setNow(localDateTime);
        // The browser's clock keeps running from here, since animations need it to.
        await context.clock.setSystemTime(toInstant(localDateTime));
      }
      await setNow(initialTime);
      await use(setNow);
    },
    { auto: true },
  ],

  openDashboard: ({ server, page: defaultPage }, use) =>
    use(async ({ token }, path, page = defaultPage) => {
      await page.context().addCookies([{ name: SESSION_COOKIE_NAME, value: token, url: server.url }]);
      await page.goto(`${server.url}/app${path}`);
    }),

  openPhone: ({ server, previewUrl, page: defaultPage }, use) =>
    use(async (user, path, page = defaultPage) => {
      const storage = { 'preview:serverUrl': server.url };
      if (user) {
        const profile = await createTestClient(server, user.token).get('/me');
        Object.assign(storage, {
          'preview:token': user.token,
          profile: JSON.stringify({ formatVersion: 1, value: profile }),
        });
      }
      // Any document of the preview's origin gives access to its storage.
      await page.goto(`${previewUrl}/metadata.json`);
      await page.evaluate((values) => Object.assign(localStorage, values), storage);
      await page.goto(previewUrl + path);
    }),
});
