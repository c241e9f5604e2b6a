import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addEntry, createCompany, createOfficeUser, createOwner, generateEmail, inviteUser } from '../support/fixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();
const inviteWorkers = (owner, length) => Array.from({ length }, () => inviteUser(owner));

async function createFullCrew() {
  const owner = await createOwner(server);
  return { owner, workers: await Promise.all(inviteWorkers(owner, 15)) };
}

describe('the worker limit', () => {
  it('refuses a sixteenth worker', async () => {
    const { owner } = await createFullCrew();

    await expect(inviteUser(owner)).rejects.toMatchObject({
      code: 'plan_limit_reached',
      message: 'plan limit reached',
    });
  });

  it('does not count office users', async () => {
    const { owner } = await createFullCrew();

    expect((await inviteUser(owner, { role: 'office' })).role).toBe('office');
  });

  it('refuses to reactivate a sixteenth worker', async () => {
    const { owner, workers } = await createFullCrew();
    await owner.delete(`/users/${workers[0].id}`);
    await inviteUser(owner);

    await expect(owner.post(`/users/${workers[0].id}/reactivate`)).rejects.toMatchObject({
      code: 'plan_limit_reached',
    });
  });

  it('refuses to make an office user the sixteenth worker', async () => {
    const { owner } = await createFullCrew();
    const { id } = await inviteUser(owner, { role: 'office' });

    await expect(owner.patch(`/users/${id}`, { role: 'worker' })).rejects.toMatchObject({ code: 'plan_limit_reached' });
  });

  it('holds under simultaneous invites', async () => {
    const results = await Promise.allSettled(inviteWorkers(await createOwner(server), 20));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(15);
  });
});

it('returns the same invite for a retried request', async () => {
  const owner = await createOwner(server);
  const fields = { id: randomUUID(), email: generateEmail() };

  expect(await inviteUser(owner, fields)).toEqual(await inviteUser(owner, fields));
});

it('dates the rate of an invite from the start of the week', async () => {
  const owner = await createOwner(server);

  const { id } = await inviteUser(owner, { hourlyRateCents: 2400 });

  expect((await owner.get(`/users/${id}/pay-rates`)).items).toMatchObject([
    { hourlyRateCents: 2400, effectiveFrom: '2027-01-04' },
  ]);
});

it('refuses to invite a second owner', async () => {
  await expect(inviteUser(await createOwner(server), { role: 'owner' })).rejects.toMatchObject({ status: 400 });
});

it('refuses to deactivate the owner', async () => {
  const owner = await createOwner(server);

  await expect((await createOfficeUser(owner)).delete(`/users/${owner.id}`)).rejects.toMatchObject({
    code: 'owner_fixed',
  });
});

it("refuses to change the email of another user's account", async () => {
  const owner = await createOwner(server);
  const officeUser = await createOfficeUser(owner);

  await expect(officeUser.patch(`/users/${owner.id}`, { email: generateEmail() })).rejects.toMatchObject({
    code: 'email_owned_by_user',
  });
});

it("keeps a deactivated worker's cost on the project", async () => {
  const company = await createCompany(server);
  await addEntry(company, '2027-01-04 07:00', '15:00');

  await company.owner.delete(`/users/${company.worker.id}`);

  expect((await company.owner.get(`/projects/${company.project.id}`)).laborCostCents).toBe(16_000);
});
