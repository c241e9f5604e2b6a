import { createApp } from '@finish-tally/backend/createApp';
import { formatMoney } from '@finish-tally/core/formatting';
import { ROLES } from '@finish-tally/core/schemas/user';
import { getSuccessStatus, MEDIA_TYPES } from '@finish-tally/dev/openapi/ApiRoute';
import { memoize } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { openTestSocket } from '../../support/openTestSocket';
import { BILL_RATE_CENTS, CONTRACT_CENTS, createRecords, listRecordIds } from './support/createRecords';
import { ACCESS_TABLE, API_ROUTES, listRouteNames } from './support/routes';
import { setUpRouteServer, setUpSnapshot } from './support/setUpRouteTests';
import { buildValidRequest } from './support/validRequests';

const SOCKET_ROUTE = 'WS /socket';
const OUTCOMES_BY_ERROR_CODE = { forbidden: 'role', account_deactivated: 'inactive', plan_lapsed: 'plan' };
const OFFICE_FIELD_PATTERN = /"\w*(billRate|contract|margin|markup|retainage|burden|budget|invoice|inviteCode)\w*":/i;
const HTTP_ROWS = ACCESS_TABLE.filter(({ route, owner }) => route !== SOCKET_ROUTE && owner !== 'build');

const server = await setUpRouteServer();
const [records, lapsedRecords, otherRecords] = await Promise.all(
  ['Brightside', 'Lakeshore', 'Keystone'].map((text) => createRecords(server, text)),
);
await otherRecords.owner.delete(`/users/${otherRecords.worker.id}`);
await server.dependencies
  .database('companies')
  .where({ id: lapsedRecords.owner.companyId })
  .update({ planStatus: 'lapsed' });
const { sendAndUndo } = await setUpSnapshot(server);

const CALLERS = {
  anonymous: { records, user: undefined },
  worker: { records, user: records.worker },
  colleague: { records, user: records.colleagueRecords.worker },
  office: { records, user: records.office },
  owner: { records, user: records.owner },
  outsider: { records, user: otherRecords.owner },
  deactivated: { records: otherRecords, user: otherRecords.worker },
  lapsed: { records: lapsedRecords, user: lapsedRecords.owner },
};

/** Sends every route once as the named caller. */
const getResults = memoize(async (callerName: string) => {
  const caller = CALLERS[callerName];
  const results = [];
  for (const { route } of HTTP_ROWS) {
    results.push({ route, ...(await sendAndUndo(buildValidRequest(route, caller.records), caller.user)) });
  }
  return results;
});

function getOutcome({ status, errorCode }) {
  return status < 400 ? 'ok' : (OUTCOMES_BY_ERROR_CODE[errorCode] ?? String(status));
}

/** On the other routes, a password or a link in the request gives the access. */
async function getSessionResults(callerName: string) {
  return (await getResults(callerName)).filter((_result, index) => HTTP_ROWS[index].anonymous !== 'ok');
}

/** A refusal is left out, since its message repeats the id that the caller sent. */
async function listLeaks(callerName: string, secrets: string[]) {
  const successes = (await getSessionResults(callerName)).filter(({ status }) => status < 400);
  return successes.flatMap(({ route, text }) =>
    secrets.filter((secret) => text.includes(secret)).map((secret) => `${route}: ${secret}`),
  );
}

/** The spellings of an amount in JSON and in a document. */
function spellAmount(cents: number) {
  return [`:${cents},`, `:${cents}}`, formatMoney(cents)];
}

function listWorkerSecrets(workerRecords) {
  return [
    ...listRecordIds(workerRecords),
    workerRecords.worker.name,
    ...spellAmount(workerRecords.rate.hourlyRateCents),
  ];
}

it('has one row for each route of the server', () => {
  const routeNames = [...listRouteNames(createApp(server.dependencies).router), SOCKET_ROUTE];

  expect(ACCESS_TABLE.map((row) => row.route).sort()).toEqual(routeNames.sort());
});

describe.each(Object.keys(CALLERS))('caller %s', (callerName) => {
  it('gets the outcome that the table states for each route', async () => {
    const outcomes = (await getResults(callerName)).map((result) => `${result.route}: ${getOutcome(result)}`);

    expect(outcomes).toEqual(HTTP_ROWS.map((row) => `${row.route}: ${row[callerName]}`));
  });

  it('gets the outcome that the table states for the socket', async () => {
    const outcome = await openTestSocket(server, CALLERS[callerName].user?.token ?? 'none').then(
      () => 'ok',
      (error) => error.message.replace('Unexpected server response: ', ''),
    );

    expect(outcome).toBe(ACCESS_TABLE.find(({ route }) => route === SOCKET_ROUTE)[callerName]);
  });

  it('changes no row with a refused request', async () => {
    const refusals = (await getResults(callerName)).filter(({ status }) => status >= 400);

    expect(refusals.flatMap(({ changedRows }) => changedRows)).toEqual([]);
  });
});

describe.each([
  ['worker', records.colleagueRecords],
  ['colleague', records.workerRecords],
])('a response to the %s', (callerName, hiddenRecords) => {
  it('has no field for a bill rate, a contract or a margin', async () => {
    const leaks = (await getResults(callerName)).filter(({ text }) => OFFICE_FIELD_PATTERN.test(text));

    expect(leaks.map(({ route }) => route)).toEqual([]);
  });

  it('holds neither the bill rate nor the contract value', async () => {
    expect(await listLeaks(callerName, [BILL_RATE_CENTS, CONTRACT_CENTS].flatMap(spellAmount))).toEqual([]);
  });

  it("holds none of the other worker's ids, name or rate", async () => {
    expect(await listLeaks(callerName, listWorkerSecrets(hiddenRecords))).toEqual([]);
  });
});

it('finds the bill rate in the responses to the office, so the search for leaks works', async () => {
  expect(await listLeaks('office', spellAmount(BILL_RATE_CENTS))).toContain('GET /pay-rates/:id: :9797,');
});

describe('the owner of another company', () => {
  it("receives none of the company's ids or text", async () => {
    expect(await listLeaks('outsider', [...listRecordIds(records), records.text])).toEqual([]);
  });

  it("changes none of the company's rows", async () => {
    const changedRows = (await getSessionResults('outsider')).flatMap((result) => result.changedRows);

    expect(changedRows.filter((row) => Object.values(row).includes(records.owner.companyId))).toEqual([]);
  });
});

describe.each(Object.entries(API_ROUTES))('the reference of %s', (routeName, apiRoute) => {
  it('names the roles that the table admits', () => {
    const row = ACCESS_TABLE.find(({ route }) => route === routeName);

    expect(apiRoute.roles).toEqual(row.anonymous === 'ok' ? [] : ROLES.filter((role) => row[role] === 'ok'));
  });

  it('gives the status, the type and every field of the real response', async () => {
    const { status, contentType, json } = (await getResults('owner')).find(({ route }) => route === routeName);
    const mediaTypes = apiRoute.files?.map((format) => MEDIA_TYPES[format]) ?? ['application/json', ''];

    expect(status).toBe(getSuccessStatus(apiRoute));
    expect(mediaTypes).toContain(contentType.split(';')[0]);
    expect(json).toEqual(apiRoute.response?.parse(json));
  });
});
