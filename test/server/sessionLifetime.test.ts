import { expect, it } from 'vitest';
import { createOwner } from '../support/fixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

it('ends a session after 180 days without use', async () => {
  const owner = await createOwner(server);

  server.setNow('2027-07-09 12:00');

  await expect(owner.get('/me')).rejects.toMatchObject({ status: 401 });
});

it('extends a session when the app loads its profile', async () => {
  const owner = await createOwner(server);
  server.setNow('2027-02-01 12:00');
  await owner.get('/me');

  server.setNow('2027-07-09 12:00');

  expect((await owner.get('/me')).user.id).toBe(owner.id);
});
