import { readFile } from 'node:fs/promises';
import { createApiRouter } from '@finish-tally/backend/controllers/createApiRouter';
import { createOpenApiDocument, OPENAPI_DOCUMENT_PATH } from '@finish-tally/dev/openapi/createOpenApiDocument';
import { expect, it } from 'vitest';
import { API_ROUTES, listRouteNames } from './support/routes';

it('describes exactly the routes of the API router', () => {
  expect(Object.keys(API_ROUTES).sort()).toEqual(listRouteNames(createApiRouter({})).sort());
});

it('equals the output of `npm run openapi`', async () => {
  expect(JSON.parse(await readFile(OPENAPI_DOCUMENT_PATH, 'utf8'))).toEqual(await createOpenApiDocument());
});
