import { SESSION_COOKIE_NAME } from '@finish-tally/backend/middleware/sessionCookie';
import { createTestClient } from '../../../support/createTestClient';
import { readPdfPages, readWorkbook } from '../../../support/readDocuments';
import { IMAGE } from './createRecords';
import { API_ROUTES } from './routes';
import type { RouteRequest } from './validRequests';

/** An array repeats its key. */
export function toSearchParams(fields: object): URLSearchParams {
  return new URLSearchParams(
    Object.entries(fields).flatMap(([key, value]) => [value ?? []].flat().map((item) => [key, item])),
  );
}

function toImageForm({ image = IMAGE, ...fields }): FormData {
  const form = new FormData();
  toSearchParams(fields).forEach((value, key) => form.append(key, value));
  form.append('image', new Blob([image]), 'photo');
  return form;
}

/** A Buffer is sent as it is. */
function encodeBody({ routeName, body }: RouteRequest) {
  const apiRoute = API_ROUTES[routeName];
  if (Buffer.isBuffer(body)) return body;
  if (apiRoute?.imageForm) return toImageForm(body ?? {});
  return body && !apiRoute ? toSearchParams(body) : body;
}

async function readText(content: Buffer, contentType: string): Promise<string> {
  if (contentType.includes('pdf')) return (await readPdfPages(content)).join('\n');
  if (contentType.includes('spreadsheet')) return JSON.stringify(await readWorkbook(content));
  return content.toString();
}

/** Sends an API route with a bearer token, and any other route with the session cookie. */
export async function sendRouteRequest(server: { url: string }, request: RouteRequest, user?: { token: string }) {
  const { routeName, param, query = {} } = request;
  const [method, path] = routeName.replace(/[{}]/g, '').split(' ');
  const isApiRoute = routeName in API_ROUTES;
  const browserHeaders = { Origin: server.url, Cookie: user && `${SESSION_COOKIE_NAME}=${user.token}` };
  const { status, headers, data } = await createTestClient(server, isApiRoute ? user?.token : undefined).http.request({
    method,
    url: path.replace(/[:*]\w+/, () => param),
    params: toSearchParams(query),
    data: encodeBody(request),
    headers: { ...(!isApiRoute && browserHeaders), ...request.headers },
    responseType: 'arraybuffer',
  });
  const contentType: string = headers['content-type'] ?? '';
  const text = await readText(data, contentType);
  const json = contentType.includes('json') ? JSON.parse(text) : undefined;
  return { status, headers, contentType, text, json, errorCode: json?.error?.code };
}
