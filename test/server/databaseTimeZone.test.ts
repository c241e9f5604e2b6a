import { createDatabase } from '@finish-tally/backend/database/createDatabase';
import { expect, it } from 'vitest';
import { clockIn, createCompany } from '../support/fixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer({
  getOverrides({ settings }) {
    const databaseUrl = new URL(settings.databaseUrl);
    databaseUrl.searchParams.set('options', '--timezone=America/Los_Angeles');
    return { database: createDatabase(databaseUrl.href) };
  },
});

it("times an open entry independently of the database's zone", async () => {
  const company = await createCompany(server);

  await clockIn(company, '2027-01-08 16:00');

  expect((await company.owner.get('/dashboard')).openEntries).toMatchObject([{ durationMs: 7_200_000 }]);
});
