import { parse as parseQuery } from 'node:querystring';
import { inspect } from 'node:util';
import { mapValues, uniqBy } from 'es-toolkit';
import { get } from 'es-toolkit/compat';
import { listRequestFields, replaceField, type RequestField } from '../access/support/requestFields';
import { API_ROUTES } from '../access/support/routes';
import { toSearchParams } from '../access/support/sendRouteRequest';
import type { RouteRequest } from '../access/support/validRequests';
import { listFieldValues } from './listFieldValues';

export interface InputCase {
  title: string;
  request: RouteRequest;
  /** False when the server may accept the request, as it may an extreme value that the schema admits. */
  isInvalid: boolean;
}

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'application/x-www-form-urlencoded';
const PAGES_WITH_QUERY = ['GET /sign-in', 'GET /account'];
const PATH_PARAMS = ['%00', '%', '%E0%A4%A', '%ED%A0%80', '..%2F..', "'", '%0D%0A', 'undefined', 'x'.repeat(8000)];

function isTextValue(value: unknown): boolean {
  return [value].flat().every((item) => typeof item !== 'object');
}

function violatesSchema(request: RouteRequest): boolean {
  const { query, body, imageForm } = API_ROUTES[request.routeName] ?? {};
  const toTextFields = (fields = {}) => parseQuery(String(toSearchParams(fields)));
  const result =
    query?.safeParse(toTextFields(request.query)) ??
    imageForm?.safeParse(toTextFields(request.body)) ??
    body?.safeParse(JSON.parse(JSON.stringify(request.body)));
  return result?.success === false;
}

/** A website form has the text fields of its valid request. */
function listFields({ routeName, body = {} }: RouteRequest): RequestField[] {
  if (routeName in API_ROUTES) return listRequestFields(routeName);
  const paths = PAGES_WITH_QUERY.includes(routeName)
    ? ['query.lang', 'query.next', 'query.notice']
    : Object.keys(body).map((key) => `body.${key}`);
  return paths.map((path) => ({ path, jsonSchema: { type: 'string' } }));
}

function generateFieldCases(validRequest: RouteRequest): InputCase[] {
  const hasJsonBody = API_ROUTES[validRequest.routeName]?.body !== undefined;
  return listFields(validRequest).flatMap((field) => {
    const values = listFieldValues(field, get(validRequest, field.path)).filter(
      (value) => hasJsonBody || isTextValue(value),
    );
    return values.map((value) => {
      const request = replaceField(validRequest, field.path, value);
      const title = `${field.path} = ${inspect(value, { maxStringLength: 70, maxArrayLength: 1 })}`;
      return { title, request, isInvalid: violatesSchema(request) };
    });
  });
}

function generatePathCases(request: RouteRequest): InputCase[] {
  if (!request.param) return [];
  const isInvalid = request.routeName in API_ROUTES;
  return PATH_PARAMS.map((param) => ({
    title: `path ${param.slice(0, 20)}`,
    request: { ...request, param },
    isInvalid,
  }));
}

function generateEncodingCases(request: RouteRequest): InputCase[] {
  const apiRoute = API_ROUTES[request.routeName];
  if (!request.body && !apiRoute?.body && !apiRoute?.imageForm) return [];
  const fields = request.body ?? {};
  const json = JSON.stringify(fields);
  const bodies = [
    ['truncated JSON', JSON_TYPE, json.slice(0, -1)],
    ['JSON null', JSON_TYPE, 'null'],
    ['JSON array', JSON_TYPE, `[${json}]`],
    ['deeply nested JSON', JSON_TYPE, '['.repeat(50_000) + ']'.repeat(50_000)],
    ['oversized JSON', JSON_TYPE, json + ' '.repeat(1_100_000)],
    ['JSON as plain text', 'text/plain', json],
    ['JSON as a form', FORM_TYPE, json],
    ['unknown charset', `${JSON_TYPE}; charset=x-unknown`, json],
    ['corrupt gzip', JSON_TYPE, json, { 'Content-Encoding': 'gzip' }],
    ['malformed percent-encoding', FORM_TYPE, 'email=%E0%A4%A&message=%&signedName=%00'],
    ['form with 2,000 fields', FORM_TYPE, 'a=1&'.repeat(2000)],
    ['multipart without a boundary', 'multipart/form-data', json],
    [
      'truncated multipart',
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\nab',
    ],
  ];
  // String() throws on such an object, so a page must not print it.
  if (!apiRoute)
    bodies.push(['objects in place of text', JSON_TYPE, JSON.stringify(mapValues(fields, () => ({ toString: 1 })))]);
  return bodies.map(([title, contentType, text, headers]) => ({
    title,
    request: { ...request, body: Buffer.from(text), headers: { 'Content-Type': contentType, ...headers } },
    isInvalid: apiRoute !== undefined,
  }));
}

/** Each case differs from `validRequest` in one field, in its path, or in the encoding of its body. */
export function generateCases(validRequest: RouteRequest): InputCase[] {
  const cases = [generateFieldCases, generatePathCases, generateEncodingCases].flatMap((generate) =>
    generate(validRequest),
  );
  return uniqBy(cases, ({ title }) => title);
}
