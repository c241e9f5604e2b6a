import { randomUUID } from 'node:crypto';
import { partition, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createRecords } from './support/createRecords';
import { listRequestFields, replaceField } from './support/requestFields';
import { API_ROUTES } from './support/routes';
import { setUpRouteServer, setUpSnapshot } from './support/setUpRouteTests';
import { buildValidRequest } from './support/validRequests';

/** The record that an id field refers to, by the first key that `<route> <field path>` ends with. */
const REFERENCED_RECORDS = {
  userId: 'worker',
  'userIds.0': 'worker',
  projectId: 'project',
  clientId: 'client',
  timeEntryId: 'entry',
  removedRateId: 'rate',
  excludedInvoiceId: 'invoice',
  rowId: 'scheduleRow',
  'rows.0.id': 'scheduleRow',
  'itemIds.0': 'entry',
  'ids.0': 'notification',
  'assignments.0.id': 'assignment',
  'PUT /invoices/:id body.id': 'invoice',
  'PUT /pay-applications/:id body.id': 'application',
  'POST /pay-statements/preview body.id': 'statement',
};

/** The kind of record that each route creates under the id that its client makes. */
const CREATED_RECORDS = {
  'POST /users': 'worker',
  'POST /users/:id/pay-rates': 'rate',
  'POST /time-entries': 'entry',
  'POST /users/:id/time-entries': 'entry',
  'POST /correction-requests': 'correction',
  'POST /projects': 'project',
  'POST /clients': 'client',
  'POST /assignments': 'assignment',
  'POST /receipts/upload': 'receipt',
  'POST /receipts': 'receipt',
  'POST /projects/:id/proposals': 'proposal',
  'POST /projects/:id/change-orders': 'changeOrder',
  'POST /projects/:id/invoices': 'invoice',
  'POST /invoices/:id/payments': 'payment',
  'POST /projects/:id/pay-applications': 'application',
  'POST /pay-statements': 'statement',
  'POST /pay-runs': 'statement',
};

const ID_FIELDS = Object.keys(API_ROUTES).flatMap((routeName) => {
  const fields = listRequestFields(routeName).filter(({ jsonSchema }) => jsonSchema.format === 'uuid');
  return uniq(fields.map((field) => field.path)).map((path) => {
    const reference = Object.entries(REFERENCED_RECORDS).find(([key]) => `${routeName} ${path}`.endsWith(key))?.[1];
    return {
      routeName,
      path,
      isReference: reference !== undefined,
      recordName: reference ?? CREATED_RECORDS[routeName],
    };
  });
});

const server = await setUpRouteServer();
const [records, otherRecords] = await Promise.all(
  ['Brightside', 'Keystone'].map((text) => createRecords(server, text)),
);
const { sendAndUndo } = await setUpSnapshot(server);

const WORKER_ID_FIELDS = ID_FIELDS.filter(
  ({ routeName, recordName }) =>
    API_ROUTES[routeName].roles.includes('worker') && recordName in records.colleagueRecords,
);

describe.each([
  ["the owner sends another company's id", records.owner, otherRecords, otherRecords.owner.companyId, ID_FIELDS],
  [
    "a worker sends a colleague's id",
    records.worker,
    records.colleagueRecords,
    records.colleagueRecords.worker.id,
    WORKER_ID_FIELDS,
  ],
])('when %s', (_title, caller, foreignRecords, foreignParentId, fields) => {
  const [referenceFields, creationFields] = partition(fields, (field) => field.isReference);

  function sendId({ routeName, path }, id: string) {
    return sendAndUndo(replaceField(buildValidRequest(routeName, records), path, id), caller);
  }

  it.each(referenceFields)('$routeName treats it in $path as an unknown id', async (field) => {
    const { status, errorCode, text } = await sendId(field, randomUUID());
    const isSuccessfulRead = field.routeName.startsWith('GET') && status === 200;

    const result = await sendId(field, foreignRecords[field.recordName].id);

    expect(result).toMatchObject({ status, errorCode, ...(isSuccessfulRead && { text }) });
    expect(result.changedRows.filter((row) => Object.values(row).includes(foreignParentId))).toEqual([]);
  });

  it.each(creationFields)('$routeName refuses it as the id of the new record', async (field) => {
    const result = await sendId(field, foreignRecords[field.recordName].id);

    expect(result).toMatchObject({ errorCode: expect.stringMatching(/^(not_found|conflict)$/), changedRows: [] });
  });
});

describe('a field that the caller may not set', () => {
  it.each([
    ['PATCH /me', 'role', 'owner', { user: { role: 'worker' } }],
    ['POST /time-entries', 'userId', records.owner.id, { userId: records.worker.id }],
    ['POST /receipts', 'userId', records.owner.id, { userId: records.worker.id }],
    ['POST /correction-requests', 'status', 'approved', { status: 'pending' }],
    ['POST /time-entries', 'source', 'office', { error: { code: 'invalid_input' } }],
    ['PATCH /receipts/:id', 'isRepaid', true, { error: { code: 'forbidden' } }],
  ])('has no effect when a worker sends %s with %s', async (routeName, key, value, expectedResponse) => {
    const request = replaceField(buildValidRequest(routeName, records), `body.${key}`, value);

    expect((await sendAndUndo(request, records.worker)).json).toMatchObject(expectedResponse);
  });

  it('has no effect when the office sends PATCH /company with planStatus and workerLimit', async () => {
    await records.office.patch('/company', { planStatus: 'active', workerLimit: 99 });

    expect((await records.office.get('/me')).company).toMatchObject({ planStatus: 'trial', workerLimit: 15 });
  });
});
