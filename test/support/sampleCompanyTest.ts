import { createSession } from '@finish-tally/backend/services/auth/sessions';
import { seedCompany } from '@finish-tally/dev/seed/seedCompany';
import { test as browserTest } from './browserTest';
import { createTestClient } from './createTestClient';
import { TEST_TIME_ZONE } from './testTime';

/**
 * Adds `seed` to the browser fixtures: the sample company's `projectIds`, and `users` such as `seed.users.maria`.
 * Tests share it, so one that writes uses a company of its own from the fixtures.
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
});
