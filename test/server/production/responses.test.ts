import { pino } from 'pino';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestClient } from '../../support/createTestClient';
import { createOwner, inviteUser, TEST_PASSWORD } from '../../support/fixtures';
import { setUpTestServer, waitUntil } from '../../support/setUpTestServer';
import { createWebsiteClient, requestResetPath } from '../../support/websiteFixtures';

const logLines: string[] = [];
const logger = pino({ level: 'debug' }, { write: (line) => logLines.push(line) });
const server = await setUpTestServer({ getOverrides: () => ({ logger }) });
const { database } = server.dependencies;
const website = createWebsiteClient(server);

it('allows no inline or foreign script, and no framing', async () => {
  const policy = (await website.getPage('/')).headers['content-security-policy'];

  expect(policy.split(';')).toEqual(expect.arrayContaining(["default-src 'self'", "frame-ancestors 'none'"]));
  expect(policy).not.toContain('script-src');
});

it.each([
  ['/sign-in', 'no-store'],
  ['/health', 'no-store'],
  ['/static/base.css', 'public, max-age=600'],
  ['/static/unknown.css', 'no-store'],
])('serves %s with Cache-Control: %s', async (path, expectedValue) => {
  expect((await website.getPage(path)).headers['cache-control']).toBe(expectedValue);
});

it('compresses a page', async () => {
  const { headers } = await website.getPage('/', { decompress: false, headers: { 'Accept-Encoding': 'gzip' } });

  expect(headers['content-encoding']).toBe('gzip');
});

it("refuses an API write that carries the session cookie from another site's page", async () => {
  const client = createWebsiteClient(server, await createOwner(server));

  const { status } = await client.submitForm('/auth/logout', {}, { headers: { Origin: 'https://other.example' } });

  expect(status).toBe(403);
});

describe('an error', () => {
  it.each(['/unknown', '/app/_expo/static/js/web/unknown.js'])('for %s is a 404 page in a browser', async (path) => {
    expect(await website.getPage(path)).toMatchObject({ status: 404, data: expect.stringContaining('Page not found') });
  });

  it('is JSON for any other client', async () => {
    const { data } = await website.getPage('/unknown', { headers: { Accept: '*/*' } });

    expect(data).toMatchObject({ error: { code: 'not_found' } });
  });

  it('of the database is a 500 page in a browser', async () => {
    await database.schema.renameTable('sessions', 'renamedSessions');
    onTestFinished(() => database.schema.renameTable('renamedSessions', 'sessions'));

    const response = await createWebsiteClient(server, { token: 'any' }).getPage('/account');

    expect(response).toMatchObject({ status: 500, data: expect.stringContaining('Something went wrong on our side') });
  });
});

it('logs no password, token or link', async () => {
  const owner = await createOwner(server);
  const { inviteCode } = await inviteUser(owner);
  const resetPath = await requestResetPath(server, owner);
  await website.getPage(resetPath);
  await createTestClient(server).get(`/invite/${inviteCode}`);
  await waitUntil(() => expect(logLines.join('')).toContain('GET /invite/:inviteCode'));

  const secrets = [TEST_PASSWORD, owner.token, inviteCode, resetPath.split(/[/?]/)[2]];
  expect(logLines.filter((line) => secrets.some((secret) => line.includes(secret)))).toEqual([]);
});
