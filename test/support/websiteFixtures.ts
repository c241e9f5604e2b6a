import { setTimeout as delay } from 'node:timers/promises';
import { SESSION_COOKIE_NAME } from '@finish-tally/backend/middleware/sessionCookie';
import type { Page } from '@playwright/test';
import { createTestClient } from './createTestClient';
import type { TestUser } from './fixtures';
import type { TestServer } from './startTestServer';

const POLL_INTERVAL_MS = 25;
const MAIL_TIMEOUT_MS = 30_000;

/** Sends requests as a browser on the website does. Each resolves to the axios response, whatever its status. */
export function createWebsiteClient(server: { url: string }, user?: { token: string }) {
  const { http } = createTestClient(server);
  Object.assign(http.defaults.headers.common, { Accept: 'text/html,*/*;q=0.8', Origin: server.url });
  if (user) http.defaults.headers.common.Cookie = `${SESSION_COOKIE_NAME}=${user.token}`;
  return {
    getPage: (path: string, config = {}) => http.get(path, config),
    submitForm: (path: string, fields = {}, config = {}) => http.post(path, new URLSearchParams(fields), config),
  };
}

export function signInBrowser(page: Page, { token, server }: TestUser) {
  return page.context().addCookies([{ name: SESSION_COOKIE_NAME, value: token, url: server.url }]);
}

/** Asks for a password reset, and resolves to the path of the emailed link. */
export async function requestResetPath(server: TestServer, { email }: { email: string }): Promise<string> {
  const { messages } = server.mailbox;
  const previousMessageCount = messages.length;
  await createWebsiteClient(server).submitForm('/forgot-password', { email });

  const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
  for (;;) {
    const newMessages = messages.slice(previousMessageCount).filter(({ recipients }) => recipients.includes(email));
    const match = /\/reset-password\/\S+/.exec(newMessages.map(({ text }) => text).join('\n'));
    if (match) return match[0];
    await delay(POLL_INTERVAL_MS, undefined, { signal });
  }
}
