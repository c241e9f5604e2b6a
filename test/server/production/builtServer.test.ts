import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { request as sendHttpRequest } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { dropDatabase } from '@finish-tally/dev/server/databaseAdministration';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestClient } from '../../support/createTestClient';
import { createOwner, TEST_PASSWORD } from '../../support/fixtures';
import { getFreePort } from '../../support/getFreePort';
import { waitUntil } from '../../support/setUpTestServer';
import { createThrowawayDatabase } from '../../support/startTestServer';
import { createWebsiteClient } from '../../support/websiteFixtures';

const BACKEND_DIRECTORY = join(import.meta.dirname, '../../../backend');

const executeFile = promisify(execFile);
// An empty working directory keeps a developer's .env out of these processes.
const workingDirectory = await mkdtemp(join(tmpdir(), 'finish-tally-production-'));
const environment = {
  DATABASE_URL: await createThrowawayDatabase(),
  PORT: String(await getFreePort()),
  PUBLIC_URL: 'https://tally.example.com',
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: `smtp://127.0.0.1:${await getFreePort()}`,
  MAIL_FROM: 'hello@example.com',
};
const server = { url: `http://127.0.0.1:${environment.PORT}` };
const getHealth = () => createTestClient(server).get('/health');

function runBuiltCommand(fileName, commandArguments = [], env = environment) {
  return executeFile(process.execPath, [join(BACKEND_DIRECTORY, 'dist', fileName), ...commandArguments], {
    cwd: workingDirectory,
    env,
  });
}

async function startBuiltServer() {
  const options = { cwd: workingDirectory, env: environment, stdio: ['ignore', 'ignore', 'inherit'] };
  const serverProcess = spawn(process.execPath, [join(BACKEND_DIRECTORY, 'dist/main.js')], options);
  const exit = once(serverProcess, 'exit');
  onTestFinished(async () => {
    serverProcess.kill('SIGKILL');
    await exit;
  });
  await waitUntil(getHealth);
  return { serverProcess, exit };
}

beforeAll(() => executeFile(process.execPath, ['--import', 'tsx', 'build.ts'], { cwd: BACKEND_DIRECTORY }));
afterAll(() => Promise.all([dropDatabase(environment.DATABASE_URL), rm(workingDirectory, { recursive: true })]));

describe('the built server', () => {
  it('stops with a message that names a missing setting', async () => {
    await expect(runBuiltCommand('main.js', [], { ...environment, SMTP_URL: '' })).rejects.toMatchObject({
      code: 1,
      stderr: 'Setting SMTP_URL is missing.\nSettings come from the environment or from a .env file.\n',
    });
  });

  it('stops with a message that names PORT when the port is in use', async () => {
    await startBuiltServer();

    await expect(runBuiltCommand('main.js')).rejects.toThrow(`Cannot listen on PORT ${environment.PORT}`);
  });

  it('migrates the database and serves the website', async () => {
    await startBuiltServer();

    const { data } = await createWebsiteClient(server, await createOwner(server)).getPage('/account');

    expect(data).toContain('30 days left');
  });

  it('requires HTTPS of the browser and its cookie when PUBLIC_URL is HTTPS', async () => {
    await startBuiltServer();
    const fields = { email: (await createOwner(server)).email, password: TEST_PASSWORD };

    const { headers } = await createWebsiteClient(server).submitForm('/sign-in', fields, {
      headers: { Origin: environment.PUBLIC_URL },
    });

    expect(headers).toMatchObject({
      'set-cookie': [expect.stringContaining('; Secure')],
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
    });
  });

  it('finishes a request in progress after SIGTERM, then exits', async () => {
    const { serverProcess, exit } = await startBuiltServer();
    const { token } = await createOwner(server);
    const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json', Expect: '100-continue' };
    const request = sendHttpRequest(`${server.url}/projects`, { method: 'POST', headers });
    await once(request, 'continue');

    serverProcess.kill('SIGTERM');
    await waitUntil(() => expect(getHealth()).rejects.toMatchObject({ code: 'ECONNREFUSED' }));
    const [response] = await once(request.end(JSON.stringify({ name: 'Maple St. repaint' })), 'response');

    expect(response.resume().statusCode).toBe(201);
    expect(await exit).toEqual([0, null]);
  });
});

describe('the set-plan-status command', () => {
  it.each([
    [['lapsed'], { planStatus: 'lapsed' }],
    [['active'], { planStatus: 'active' }],
    [['trial', '2099-01-31'], { planStatus: 'trial', trialEndsAt: '2099-02-01T06:00:00.000Z' }],
  ])('applies the arguments %j', async (statusArguments, expectedCompany) => {
    await startBuiltServer();
    const owner = await createOwner(server);

    await runBuiltCommand('setPlanStatus.js', [owner.email, ...statusArguments]);

    expect((await owner.get('/me')).company).toMatchObject(expectedCompany);
  });

  it('prints its usage for an unknown status', async () => {
    await expect(runBuiltCommand('setPlanStatus.js', ['owner@example.com', 'paid'])).rejects.toThrow('Usage:');
  });
});
