import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it } from 'vitest';
import { generateEmail, TEST_PASSWORD as password } from '../../support/fixtures';
import { waitUntil } from '../../support/setUpTestServer';
import { IMAGE } from './support/createRecords';
import { setUpRouteServer } from './support/setUpRouteTests';

// This client shares no code with the app, and sends only the required fields.

const server = await setUpRouteServer();

async function callApi(session, route: string, body?: object) {
  const [method, path] = route.split(' ');
  const isJson = body && !(body instanceof FormData);
  const headers = {
    ...(session && { Authorization: `Bearer ${session.token}` }),
    ...(isJson && { 'Content-Type': 'application/json' }),
  };
  const response = await fetch(server.url + path, { method, headers, body: isJson ? JSON.stringify(body) : body });
  return response.status === 204 ? null : response.json();
}

let owner;
beforeAll(async () => {
  const company = { companyName: 'Acme Drywall', name: 'Sam Lee', timeZone: 'America/Chicago' };
  owner = await callApi(null, 'POST /auth/signup', { ...company, email: generateEmail(), password });
});

async function createWorker() {
  const { id, inviteCode } = await callApi(owner, 'POST /users', {
    role: 'worker',
    name: 'Luis',
    email: generateEmail(),
  });
  await callApi(owner, `POST /users/${id}/pay-rates`, { hourlyRateCents: 2000, effectiveFrom: '2027-01-01' });
  return callApi(null, 'POST /auth/invite-redeem', { inviteCode, password });
}

async function createProjectId() {
  return (await callApi(owner, 'POST /projects', { name: 'Oak Ave.', contractBaseCents: 1_000_000, retainagePct: 10 }))
    .id;
}

it('signs in', async () => {
  const session = await callApi(null, 'POST /auth/login', { email: owner.user.email, password });

  expect(session).toMatchObject({ token: expect.any(String), user: { role: 'owner' } });
});

it('deactivates a user', async () => {
  const { user } = await createWorker();

  await callApi(owner, `DELETE /users/${user.id}`);

  expect(await callApi(owner, `GET /users/${user.id}`)).toMatchObject({ active: false });
});

it('clocks in and appears on the dashboard', async () => {
  const entry = {
    id: randomUUID(),
    projectId: await createProjectId(),
    clockIn: '2027-01-08T22:00:00Z',
    source: 'online',
  };

  await callApi(await createWorker(), 'POST /time-entries', entry);

  expect(await callApi(owner, 'GET /dashboard')).toMatchObject({
    openEntries: [{ id: entry.id }],
    laborCostTodayCents: 4000,
  });
});

async function createEntry() {
  const shift = {
    projectId: await createProjectId(),
    clockIn: '2027-01-04T13:00:00Z',
    clockOut: '2027-01-04T21:00:00Z',
  };
  return callApi(owner, `POST /users/${(await createWorker()).user.id}/time-entries`, shift);
}

it('edits an entry and reads its cost', async () => {
  const { id, projectId, clockIn } = await createEntry();

  await callApi(owner, `PATCH /time-entries/${id}`, { projectId, clockIn, clockOut: '2027-01-04T11:00:00-06:00' });

  expect(await callApi(owner, `GET /time-entries/${id}`)).toMatchObject({ costCents: 8000 });
});

it("reads a project's margin", async () => {
  const { projectId } = await createEntry();
  await callApi(owner, 'POST /receipts', { id: randomUUID(), projectId, amountCents: 4000 });

  expect(await callApi(owner, `GET /projects/${projectId}`)).toMatchObject({
    contractValueCents: 1_000_000,
    laborCostCents: 16_000,
    materialsCostCents: 4000,
    marginCents: 980_000,
  });
});

it.each(['POST /pay-statements/preview', 'POST /pay-statements'])(
  'gets the figures of a week from %s',
  async (route) => {
    const { userId } = await createEntry();

    const statement = await callApi(owner, route, { userId, periodStart: '2027-01-04', periodEnd: '2027-01-10' });

    expect(statement).toMatchObject({
      days: 1,
      regHours: 8,
      otHours: 0,
      doubleTimeHours: 0,
      lines: [{ hours: 8 }],
      totalCents: 16_000,
    });
  },
);

it.each([
  ['GET /schedule', { date: '2027-01-09', startTime: '07:00' }],
  ['GET /notifications', { type: 'schedule_changed' }],
])('finds a new assignment through %s', async (route, expectedItem) => {
  const worker = await createWorker();
  const job = { projectId: await createProjectId(), date: '2027-01-09', startTime: '07:00' };

  await callApi(owner, 'POST /assignments', { userId: worker.user.id, ...job });

  expect(await callApi(worker, route)).toMatchObject({ items: [expectedItem], nextCursor: null });
});

it('uploads a receipt, whose amount arrives later', async () => {
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('image', new Blob([IMAGE]));

  const { id, imageKey } = await callApi(owner, 'POST /receipts/upload', form);

  const reading = { imageKey, status: 'ready', amountCents: 8437, vendor: 'Midtown Paint Supply', ocrConfidence: 0.98 };
  await waitUntil(async () => expect(await callApi(owner, `GET /receipts/${id}`)).toMatchObject(reading));
});

it('sends a proposal, and signs it through the public form', async () => {
  const lines = [{ description: 'Walls', quantity: 2, unitPriceCents: 50_000 }];
  const { id } = await callApi(owner, `POST /projects/${await createProjectId()}/proposals`, { lines });
  const pageUrl = `${server.url}/p/${(await callApi(owner, `POST /proposals/${id}/send`)).publicToken}`;
  const [, documentVersion] = /name="documentVersion" value="(\w+)"/.exec(await (await fetch(pageUrl)).text());

  await fetch(`${pageUrl}/accept`, {
    method: 'POST',
    body: new URLSearchParams({ signedName: 'Jo Harper', documentVersion }),
  });

  expect((await callApi(owner, 'GET /notifications')).items).toMatchObject([
    { type: 'proposal_signed' },
    { type: 'proposal_opened' },
  ]);
});

it('approves a change order, which locks it', async () => {
  const fields = { description: 'Add the garage', amountCents: 150_000 };
  const { id } = await callApi(owner, `POST /projects/${await createProjectId()}/change-orders`, fields);

  await callApi(owner, `POST /change-orders/${id}/approve`);

  expect(await callApi(owner, `PATCH /change-orders/${id}`, fields)).toEqual({
    error: { code: 'change_order_locked', message: expect.any(String), details: {} },
  });
});

it.each([{ type: 'draw', amountCents: 100_000 }, { type: 'draw', contractPct: 10 }, { type: 'tm' }])(
  'bills %o',
  async (fields) => {
    const projectId = await createProjectId();
    await callApi(owner, 'POST /receipts', { id: randomUUID(), projectId, amountCents: 100_000 });

    expect(await callApi(owner, `POST /projects/${projectId}/invoices`, fields)).toMatchObject({
      number: expect.any(Number),
      subtotalCents: 100_000,
      retainageHeldCents: 10_000,
      totalCents: 90_000,
    });
  },
);

it('learns what remains when a draw is over the cap', async () => {
  const route = `POST /projects/${await createProjectId()}/invoices`;

  const { error } = await callApi(owner, route, { type: 'draw', amountCents: 1_000_001 });

  expect(error.details).toEqual({ remainingCents: 1_000_000 });
});

it('issues a pay application', async () => {
  const projectPath = `/projects/${await createProjectId()}`;
  const schedule = await callApi(owner, `PUT ${projectPath}/schedule-of-values`, {
    rows: [{ description: 'Walls', scheduledValueCents: 1_000_000 }],
  });
  const rows = [{ rowId: schedule.rows[0].id, currentWorkCents: 200_000, storedMaterialsCents: 100_000 }];
  const { id } = await callApi(owner, `POST ${projectPath}/pay-applications`, { periodEnd: '2027-01-31', rows });

  expect(await callApi(owner, `POST /pay-applications/${id}/issue`)).toMatchObject({
    retainageCents: 30_000,
    currentPaymentDueCents: 270_000,
    balanceToFinishCents: 730_000,
  });
});
