import { z } from 'zod';
import { ApiClient } from './ApiClient';
import { isRejection } from './ApiError';

const itemSchema = z.object({ id: z.string() });
const request = jest.fn();
const onSettled = jest.fn();
const api = new ApiClient({ serverUrl: 'https://tally.example', httpClient: { request }, token: 'token-1', onSettled });

function mockResponse(status: number, data: unknown, headers = {}) {
  request.mockImplementation(async (config) => ({ status, data, headers, config }));
}

const buildErrorBody = (code: string, details = {}) => ({ error: { code, message: code, details } });
const fetchItemError = () => api.get('/item', itemSchema).catch((error) => error);

it('sends the bearer token, with a timeout of 15 seconds', async () => {
  mockResponse(200, { id: 'a' });

  await api.get('/item', itemSchema);

  expect(request.mock.lastCall).toMatchObject([{ timeout: 15_000, headers: { Authorization: 'Bearer token-1' } }]);
});

it("throws the server's error code and details", async () => {
  mockResponse(409, buildErrorBody('plan_limit_reached', { workerLimit: 15 }));

  expect(await fetchItemError()).toMatchObject({
    status: 409,
    code: 'plan_limit_reached',
    details: { workerLimit: 15 },
  });
});

it.each([400, 403, 404, 409, 422])('classifies HTTP %i as a rejection', async (status) => {
  mockResponse(status, buildErrorBody('failure'));

  expect(isRejection(await fetchItemError())).toBe(true);
});

it.each([401, 408, 425, 429, 500, 503])('classifies HTTP %i as retryable', async (status) => {
  mockResponse(status, buildErrorBody('failure'));

  expect(isRejection(await fetchItemError())).toBe(false);
});

it('reports a network error as no connection', async () => {
  request.mockRejectedValue(new Error('Network Error'));

  expect(await fetchItemError()).toMatchObject({ status: null, code: 'no_connection' });
});

it.each([200, 401, 403, 511])("reports a captive portal's HTTP %i page as no connection", async (status) => {
  mockResponse(status, '<html>Accept the Wi-Fi terms</html>');

  expect(await fetchItemError()).toMatchObject({ status: null, code: 'no_connection' });
});

it("does not take a captive portal's page for a successful delete", async () => {
  mockResponse(200, '<html>Accept the Wi-Fi terms</html>');

  await expect(api.delete('/item')).rejects.toMatchObject({ code: 'no_connection' });
});

it("classifies a proxy's HTTP 413 page as a rejection", async () => {
  mockResponse(413, '<html>Request Entity Too Large</html>');

  expect(await fetchItemError()).toMatchObject({ status: 413, code: 'request_too_large' });
});

it('passes the outcome of each request to onSettled', async () => {
  mockResponse(200, { id: 'a' });
  await api.get('/item', itemSchema);
  mockResponse(401, buildErrorBody('unauthenticated'));
  await fetchItemError();

  expect(onSettled.mock.calls).toMatchObject([[null], [{ status: 401 }]]);
});

it('decodes the file name of a download', async () => {
  mockResponse(200, new ArrayBuffer(2), { 'x-file-name': 'Jos%C3%A9.pdf', 'content-type': 'application/pdf' });

  expect(await api.downloadFile('/file')).toEqual({
    fileName: 'José.pdf',
    mimeType: 'application/pdf',
    bytes: new Uint8Array(2),
  });
});

it('reads the error of a failed download from its bytes', async () => {
  mockResponse(404, new TextEncoder().encode(JSON.stringify(buildErrorBody('not_found'))));

  await expect(api.downloadFile('/file')).rejects.toMatchObject({ code: 'not_found' });
});

describe('an upload', () => {
  let config;
  beforeEach(() => {
    jest.useFakeTimers();
    request.mockReturnValue(new Promise(() => undefined));
    void api.uploadForm('/upload', itemSchema, new FormData());
    [config] = request.mock.lastCall;
  });
  afterEach(() => jest.useRealTimers());

  it('is aborted after 15 seconds without progress', () => {
    jest.advanceTimersByTime(15_000);

    expect(config.signal.aborted).toBe(true);
  });

  it('continues past 15 seconds while it makes progress', () => {
    jest.advanceTimersByTime(14_000);
    config.onUploadProgress({ progress: 0.5 });
    jest.advanceTimersByTime(14_000);

    expect([config.signal.aborted, config.timeout]).toEqual([false, 0]);
  });
});
