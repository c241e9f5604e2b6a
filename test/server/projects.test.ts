import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { addEntry, createCompany, createOwner, createProject } from '../support/fixtures';
import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer();

it('subtracts labor from the contract for the margin', async () => {
  const company = await createCompany(server, { project: { contractBaseCents: 100_000, openingLaborCents: 4000 } });

  await addEntry(company, '2027-01-04 07:00', '15:00');

  expect(await company.owner.get(`/projects/${company.project.id}`)).toMatchObject({
    laborCostCents: 20_000,
    marginCents: 80_000,
    marginPct: 80,
  });
});

it('has no margin percentage without a contract', async () => {
  expect((await createProject(await createOwner(server))).marginPct).toBeNull();
});

it('creates one project for a retried request', async () => {
  const owner = await createOwner(server);
  const id = randomUUID();

  await Promise.all([createProject(owner, { id }), createProject(owner, { id })]);

  expect((await owner.get('/projects', { search: 'maple' })).items).toHaveLength(1);
});

it("finds a project by its client's name, without case or accents", async () => {
  const owner = await createOwner(server);
  const client = await owner.post('/clients', { name: 'José Muñoz' });
  await createProject(owner, { clientId: client.id });

  expect((await owner.get('/projects', { search: ' MUNOZ  jose' })).items).toMatchObject([
    { name: 'Maple St. repaint' },
  ]);
});

it('pages through every project once', async () => {
  const owner = await createOwner(server);
  for (const name of ['A', 'B']) await createProject(owner, { name });

  const firstPage = await owner.get('/projects', { limit: 2 });
  const secondPage = await owner.get('/projects', { limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ name }) => name).sort()).toEqual(['A', 'B', 'Shop & travel']);
});

it('counts closed projects while listing active ones', async () => {
  const { owner, project } = await createCompany(server);

  await owner.patch(`/projects/${project.id}`, { status: 'closed' });

  expect(await owner.get('/projects', { status: 'active' })).toMatchObject({ activeCount: 1, closedCount: 1 });
});

it.each([{ status: 'closed' }, { contractBaseCents: 100 }])('refuses %o on the built-in project', async (patch) => {
  const owner = await createOwner(server);
  const [{ id }] = (await owner.get('/projects')).items;

  await expect(owner.patch(`/projects/${id}`, patch)).rejects.toMatchObject({ code: 'built_in_project_fixed' });
});

it("refuses another company's client", async () => {
  const client = await (await createOwner(server)).post('/clients', { name: 'Harper family' });

  await expect(createProject(await createOwner(server), { clientId: client.id })).rejects.toMatchObject({
    status: 404,
  });
});
