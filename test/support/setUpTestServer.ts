import { afterAll, beforeEach, vi } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './startTestServer';
import { DEFAULT_NOW } from './testTime';

/** Starts one server for a vitest file. Each test creates its own company, and starts at DEFAULT_NOW. */
export async function setUpTestServer(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  beforeEach(() => server.setNow(DEFAULT_NOW));
  afterAll(server.stop);
  return server;
}

/** Retries `assertion` until it passes, for the effects of jobs and sockets. */
export function waitUntil<Result>(assertion: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 25 });
}

/** Resolves to the latest message for `recipient` whose subject matches. */
export function waitForMail(server: TestServer, recipient: string, subjectPattern = /./) {
  return waitUntil(() => {
    const message = server.mailbox.messages.findLast(
      ({ recipients, subject = '' }) => recipients.includes(recipient) && subjectPattern.test(subject),
    );
    if (!message) throw new Error(`No message for ${recipient} has a subject that matches ${subjectPattern}`);
    return message;
  });
}
