import { createDatabase } from '@finish-tally/backend/database/createDatabase';
import { consumeRateLimit } from '@finish-tally/backend/middleware/rateLimits';
import { expect, it, onTestFinished } from 'vitest';
import { createTestClient } from '../../support/createTestClient';
import { createOwner, generateEmail, TEST_PASSWORD } from '../../support/fixtures';
import { setUpTestServer } from '../../support/setUpTestServer';

// Without a trusted proxy, every request of this file comes from one address.
const server = await setUpTestServer({ environment: { TRUSTED_PROXY_COUNT: '0' } });
const { database, settings } = server.dependencies;

async function getSignInStatus(email, password) {
  return (await createTestClient(server).http.post('/auth/login', { email, password })).status;
}

function failSignIns(email, count) {
  return Promise.all(Array.from({ length: count }, () => getSignInStatus(email, 'wrong')));
}

function exhaustSignUpLimit(address) {
  return Promise.all(Array.from({ length: 60 }, () => consumeRateLimit(database, 'signUpByAddress', address)));
}

it('ignores X-Forwarded-For without a trusted proxy', async () => {
  const email = generateEmail();
  await failSignIns(email, 10);

  expect(await getSignInStatus(email, 'wrong')).toBe(429);
});

it('lets a user sign in from the address of a locked-out colleague', async () => {
  const { email } = await createOwner(server);
  await failSignIns(generateEmail(), 310);

  expect(await getSignInStatus(email, TEST_PASSWORD)).toBe(200);
});

it.each([
  ['2001:db8:0:1::1', '2001:db8:0:1:ffff::2', 'rejected'],
  ['2001:db8:0:2::1', '2001:db8:0:3::1', 'fulfilled'],
  ['::ffff:192.0.2.1', '192.0.2.1', 'rejected'],
  ['::ffff:192.0.2.2', '::ffff:192.0.2.3', 'fulfilled'],
])('after %s reaches a limit, an attempt from %s is %s', async (firstAddress, secondAddress, expectedStatus) => {
  await exhaustSignUpLimit(firstAddress);

  const [result] = await Promise.allSettled([consumeRateLimit(database, 'signUpByAddress', secondAddress)]);

  expect(result.status).toBe(expectedStatus);
});

it('shares its counters with every other client of the database', async () => {
  const otherDatabase = createDatabase(settings.databaseUrl);
  onTestFinished(() => otherDatabase.destroy());
  await exhaustSignUpLimit('192.0.2.9');

  await expect(consumeRateLimit(otherDatabase, 'signUpByAddress', '192.0.2.9')).rejects.toMatchObject({ status: 429 });
});
