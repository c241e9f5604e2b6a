import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createCompany, TEST_PASSWORD } from '../../support/fixtures';
import { getMaterialsCostCents } from '../../support/receiptFixtures';
import { setUpTestServer, waitUntil } from '../../support/setUpTestServer';
import { toInstant } from '../../support/testTime';
import { createPhone } from './createPhone';

const server = await setUpTestServer();
let company, phone, session;

beforeEach(async () => {
  company = await createCompany(server);
  phone = createPhone(server, { email: company.worker.email, password: TEST_PASSWORD });
  session = await phone.restartWithoutFaults();
});
afterEach(() => {
  phone.appProcess.terminate();
  vi.restoreAllMocks();
});

async function clockIn() {
  server.setNow('2027-01-08 07:00');
  const { startedEntry } = await session.clock.clockIn({ projectId: company.project.id, projectName: 'Maple St.' });
  server.setNow('2027-01-08 15:00');
  return startedEntry;
}

async function saveReceipt(amountCents: number, id = randomUUID()) {
  await session.receipts.saveReceipt(id, { projectId: company.project.id, amountCents });
  await session.receipts.synchronize();
  return id;
}

it('empties the queue although the clock cache cannot be written', async () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  const { storedValues } = phone.device;
  vi.spyOn(storedValues, 'set').mockImplementation((key, value) => {
    if (key.startsWith('clock:')) throw new Error('database or disk is full');
    return Map.prototype.set.call(storedValues, key, value);
  });

  await clockIn();
  await session.clock.queue.flush();

  expect(session.clock.queue.store.getState().operations).toEqual([]);
});

it('removes the query cache to store a tap in a full storage', async () => {
  const { storedValues } = phone.device;
  await session.saveQueryCache();
  vi.spyOn(storedValues, 'set').mockImplementation((key, value) => {
    if (storedValues.has(`queries:${company.worker.id}`)) throw new Error('database or disk is full');
    return Map.prototype.set.call(storedValues, key, value);
  });

  const { id } = await clockIn();
  await session.clock.queue.flush();

  expect(await company.owner.get(`/time-entries/${id}`)).toMatchObject({ clockIn: '2027-01-08T13:00:00.000Z' });
});

describe('after the office ends the open entry', () => {
  beforeEach(async () => {
    const { id } = await clockIn();
    await session.clock.queue.flush();
    await company.owner.patch(`/time-entries/${id}`, { clockOut: toInstant('2027-01-08 14:00') });
  });

  it("keeps the worker's waiting clock-out when its location arrives", async () => {
    phone.connectivity = 'lost request';
    await session.clock.clockOut();
    await session.clock.cache.refreshSnapshot(() => company.worker.post('/clock/sync', { hasEmptyQueue: false }));

    phone.device.locationRequests.pop()({ status: 'located', coordinates: { latitude: 39.5, longitude: -84.5 } });

    await waitUntil(() =>
      expect(session.clock.queue.store.getState().operations).toMatchObject([
        { payload: { clockOut: '2027-01-08T21:00:00.000Z', outLat: 39.5 } },
      ]),
    );
  });

  it('reports a typed end time as not saved', async () => {
    await session.synchronize();

    await expect(session.clock.closeOverdueEntry(toInstant('2027-01-08 14:30'))).rejects.toMatchObject({
      code: 'time_entry_changed',
    });
  });
});

describe('a save that times out and reaches the server late', () => {
  let id;
  beforeEach(async () => {
    phone.connectivity = 'timeout';
    id = await saveReceipt(8640);
    phone.connectivity = 'online';
    server.setNow('2027-01-08 18:01');
  });

  it('does not undo a later save', async () => {
    await saveReceipt(6840, id);

    await phone.deliverDelayedRequests();

    expect(await getMaterialsCostCents(company)).toBe(6840);
  });

  it('does not undo a discard', async () => {
    await session.receipts.discardReceipt(id);
    await session.receipts.synchronize();

    await phone.deliverDelayedRequests();

    expect(await getMaterialsCostCents(company)).toBe(0);
  });
});

it('counts three receipts once each after a lost response and an expired token', async () => {
  phone.connectivity = 'lost response';
  for (const amountCents of [8640, 1999, 24_000]) await saveReceipt(amountCents);
  await server.dependencies.database('sessions').where({ userId: company.worker.id }).delete();
  phone.connectivity = 'online';
  await session.receipts.synchronize();
  await waitUntil(() => expect(phone.device.token).toBeNull());

  await phone.restartWithoutFaults();

  expect(await getMaterialsCostCents(company)).toBe(34_639);
});
