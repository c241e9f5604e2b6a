import { randomUUID } from 'node:crypto';
import { createTestClient } from './createTestClient';
import { TEST_TIME_ZONE, toInstant } from './testTime';

// Fixtures go through the HTTP API, so server, screen and browser tests all share them.

export const TEST_PASSWORD = randomUUID();

export function generateEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

function createTestUser(server: { url: string }, { token, user }) {
  return { ...createTestClient(server, token), ...user, token, server };
}
export type TestUser = ReturnType<typeof createTestUser>;

/** Signs a company up, and resolves to its owner: their user fields with an API client. */
export async function createOwner(server: { url: string }, fields = {}) {
  const input = {
    companyName: 'Brightside Painting',
    name: 'Maria Santos',
    email: generateEmail(),
    password: TEST_PASSWORD,
    timeZone: TEST_TIME_ZONE,
  };
  return createTestUser(server, await createTestClient(server).post('/auth/signup', { ...input, ...fields }));
}

export function inviteUser(owner: TestUser, fields = {}) {
  return owner.post('/users', { role: 'worker', name: 'Luis Ortega', email: generateEmail(), ...fields });
}

/** Invites a worker, gives them a rate unless `hourlyRateCents` is null, and redeems the invite. */
export async function createWorker(owner: TestUser, { hourlyRateCents = 2000, billRateCents = null, ...fields } = {}) {
  const { id, inviteCode } = await inviteUser(owner, fields);
  if (hourlyRateCents !== null) {
    await owner.post(`/users/${id}/pay-rates`, { hourlyRateCents, billRateCents, effectiveFrom: '2020-01-01' });
  }
  const result = await createTestClient(owner.server).post('/auth/invite-redeem', {
    inviteCode,
    password: TEST_PASSWORD,
  });
  return createTestUser(owner.server, result);
}

export function createOfficeUser(owner: TestUser) {
  return createWorker(owner, { role: 'office', name: 'Pat Nguyen', hourlyRateCents: null });
}

export function createProject(owner: TestUser, fields = {}) {
  return owner.post('/projects', { name: 'Maple St. repaint', ...fields });
}

/** A company with its owner, one worker at $20 an hour, and one project. */
export async function createCompany(
  server: { url: string },
  fields: { owner?: object; worker?: object; project?: object } = {},
) {
  const owner = await createOwner(server, fields.owner);
  return {
    owner,
    worker: await createWorker(owner, fields.worker),
    project: await createProject(owner, fields.project),
  };
}
export type TestCompany = Awaited<ReturnType<typeof createCompany>>;

export type ProjectContext = Pick<TestCompany, 'owner' | 'project'>;

/** Adds a closed entry as the office. `end` is a time on the start's date, or a date and time. */
export function addEntry({ owner, worker, project }: TestCompany, start: string, end: string) {
  const clockOut = toInstant(end.includes(' ') ? end : `${start.slice(0, 10)} ${end}`);
  return owner.post(`/users/${worker.id}/time-entries`, { projectId: project.id, clockIn: toInstant(start), clockOut });
}

/** Builds the body that the clock sends for a clock-in at `start`. */
export function buildUpload({ project }: Pick<TestCompany, 'project'>, start: string, fields = {}) {
  return { id: randomUUID(), projectId: project.id, clockIn: toInstant(start), source: 'online', ...fields };
}

/** Clocks the worker in at `start`, and resolves to the uploaded body. */
export async function clockIn(company: TestCompany, start: string, fields = {}) {
  const upload = buildUpload(company, start, fields);
  await company.worker.post('/time-entries', upload);
  return upload;
}

export function clockOut({ worker }: TestCompany, upload: object, end: string) {
  return worker.post('/time-entries', { ...upload, clockOut: toInstant(end) });
}
