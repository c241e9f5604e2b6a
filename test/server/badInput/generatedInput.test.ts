import { isBodyOptional } from '@finish-tally/dev/openapi/ApiRoute';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createRecords } from '../access/support/createRecords';
import { ACCESS_TABLE, API_ROUTES } from '../access/support/routes';
import { setUpRouteServer, setUpSnapshot } from '../access/support/setUpRouteTests';
import { buildValidRequest } from '../access/support/validRequests';
import { generateCases, type InputCase } from './generateCases';

/** A value above the largest number of cases of any route, such as 1000, runs all of them. */
const CASES_PER_ROUTE = Number(process.env.CASES_PER_ROUTE ?? 8);

const server = await setUpRouteServer();
const records = await createRecords(server, 'Brightside');
const { sendAndUndo } = await setUpSnapshot(server);

const ROUTE_CASES = ACCESS_TABLE.filter(({ route, owner }) => !route.startsWith('WS') && owner !== 'build')
  .map(({ route }, seed) => ({ route, cases: sampleCases(generateCases(buildValidRequest(route, records)), seed) }))
  .filter(({ cases }) => cases.length > 0);

function sampleCases(cases: InputCase[], seed: number): InputCase[] {
  const length = Math.min(CASES_PER_ROUTE, cases.length);
  return fc.sample(fc.subarray(cases, { minLength: length, maxLength: length }), {
    seed,
    numRuns: 1,
    unbiased: true,
  })[0];
}

function findFault({ request, isInvalid }: InputCase, { status, json, changedRows }): string | null {
  if (status >= 500) return 'server error';
  if (status >= 400) return changedRows.length > 0 ? 'partial write' : null;
  if (isInvalid) return 'accepted';
  return API_ROUTES[request.routeName]?.response?.safeParse(json).error ? 'malformed response' : null;
}

it.each(ROUTE_CASES)('$route refuses bad input without a server error or a partial write', async ({ cases }) => {
  const faults = [];
  for (const inputCase of cases) {
    const result = await sendAndUndo(inputCase.request, records.owner);
    const fault = findFault(inputCase, result);
    if (fault) faults.push(`${inputCase.title}: ${fault} (${result.status})`);
  }

  expect(faults).toEqual([]);
});

it('leaves no job failing on the input that was accepted', async () => {
  const failedJobs = server.dependencies.database('graphile_worker.jobs').whereNotNull('lastError');

  expect(await failedJobs.select('taskIdentifier', 'lastError')).toEqual([]);
});

it.each(Object.keys(API_ROUTES).filter((routeName) => isBodyOptional(API_ROUTES[routeName])))(
  '%s works without a body',
  async (routeName) => {
    const { status } = await sendAndUndo({ ...buildValidRequest(routeName, records), body: undefined }, records.owner);

    expect(status).toBeLessThan(300);
  },
);

it('does not take a payment in a body of another type for a payment of the whole balance', async () => {
  const body = Buffer.from('{"amountCents":100}');
  const request = {
    ...buildValidRequest('POST /invoices/:id/payments', records),
    body,
    headers: { 'Content-Type': 'text/plain' },
  };

  expect(await sendAndUndo(request, records.owner)).toMatchObject({ status: 415, changedRows: [] });
});

it('shows the sign-in form again when a field is an object', async () => {
  const body = Buffer.from('{"email":{"toString":1}}');

  const result = await sendAndUndo({
    routeName: 'POST /sign-in',
    body,
    headers: { 'Content-Type': 'application/json' },
  });

  expect(result).toMatchObject({ status: 400, text: expect.stringContaining('<form') });
});
