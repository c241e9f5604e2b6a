import { beforeEach, expect, it } from 'vitest';
import { addEntry, clockIn, clockOut, createCompany, createProject } from '../support/fixtures';
import { setUpTestServer } from '../support/setUpTestServer';
import { toInstant } from '../support/testTime';

const server = await setUpTestServer();
let company, owner, entryPath;
beforeEach(async () => {
  company = await createCompany(server);
  owner = company.owner;
  entryPath = `/time-entries/${(await addEntry(company, '2027-01-07 08:00', '12:00')).id}`;
});
const listActionTypes = async () => (await owner.get('/dashboard')).actionItems.map(({ type }) => type);

it('adds an entry of any age', async () => {
  expect((await addEntry(company, '2025-03-03 07:00', '15:00')).costCents).toBe(16_000);
});

it('moves the cost with the entry to another project', async () => {
  const { id: projectId } = await createProject(owner, { name: 'Oakview Dental' });

  await owner.patch(entryPath, { projectId });

  expect((await owner.get(`/projects/${projectId}`)).laborCostCents).toBe(8000);
  expect((await owner.get(`/projects/${company.project.id}`)).laborCostCents).toBe(0);
});

it('counts an entry once after it moves to another week', async () => {
  await owner.patch(entryPath, { clockIn: toInstant('2026-12-01 08:00'), clockOut: toInstant('2026-12-01 12:00') });

  expect((await owner.get(`/projects/${company.project.id}`)).laborCostCents).toBe(8000);
});

it('shows the worker who changed an entry, with its state before and after', async () => {
  await owner.patch(entryPath, { clockOut: toInstant('2027-01-07 13:00') });

  expect((await company.worker.get(`${entryPath}/changes`)).items[0]).toMatchObject({
    action: 'edited',
    changedByName: 'Maria Santos',
    before: { clockOut: '2027-01-07T18:00:00.000Z' },
    after: { clockOut: '2027-01-07T19:00:00.000Z' },
  });
});

it.each([
  ['end_before_start', '2027-01-07 07:00'],
  ['time_entry_overlap', '2027-01-07 14:00'],
  ['entry_too_long', '2027-01-08 08:01'],
])('refuses an edit with %s and changes nothing', async (code, end) => {
  await addEntry(company, '2027-01-07 13:00', '15:00');

  await expect(owner.patch(entryPath, { clockOut: toInstant(end) })).rejects.toMatchObject({ code });

  expect(await owner.get(entryPath)).toMatchObject({ clockOut: '2027-01-07T18:00:00.000Z', isEdited: false });
});

it('refuses an entry that ends in the future', async () => {
  await expect(addEntry(company, '2027-01-08 15:00', '19:00')).rejects.toMatchObject({ code: 'time_in_future' });
});

it('accepts an entry that starts in the minute of an earlier clock-out', async () => {
  await clockOut(company, await clockIn(company, '2027-01-08 07:00'), '2027-01-08 12:00:40');

  expect((await addEntry(company, '2027-01-08 12:00', '13:00')).costCents).toBe(2000);
});

it('lists an entry that has been open for more than 16 hours', async () => {
  await clockIn(company, '2027-01-08 01:59');

  expect(await listActionTypes()).toEqual(['long_shift']);
});

it('clears the review flag when the office confirms an entry', async () => {
  const upload = await clockIn(company, '2027-01-08 01:00');
  await clockOut(company, { ...upload, needsReview: true }, '2027-01-08 09:00');
  expect(await listActionTypes()).toEqual(['unconfirmed_shift']);

  await owner.patch(`/time-entries/${upload.id}`, {});

  expect(await listActionTypes()).toEqual([]);
});

it('asks for the hours before sign-up while the first week has none', async () => {
  await owner.delete(entryPath);

  expect(await listActionTypes()).toEqual(['earlier_hours']);
});
