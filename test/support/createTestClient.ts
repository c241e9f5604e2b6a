import { randomInt } from 'node:crypto';
// The Node build, by its path, since jest-expo would resolve `axios` to the browser build.
import axios from 'axios/dist/node/axios.cjs';

export function createNodeHttpClient() {
  // An address of the IPv6 documentation range. It is only a header value, for the server's rate limits.
  const clientAddress = `2001:db8:${randomInt(0xffff).toString(16)}:${randomInt(0xffff).toString(16)}::1`;
  return axios.create({ adapter: 'http', proxy: false, headers: { 'X-Forwarded-For': clientAddress } });
}

/**
 * Each verb resolves to the response body, or rejects with `{status, code, message, details}`.
 * `http` is the axios instance, for tests that need headers, bytes or the status of a success.
 */
export function createTestClient(server: { url: string }, token?: string) {
  const http = createNodeHttpClient();
  Object.assign(http.defaults, { baseURL: server.url, validateStatus: null, maxRedirects: 0 });
  if (token) http.defaults.headers.Authorization = `Bearer ${token}`;

  async function sendRequest(config: object) {
    const { status, data } = await http.request(config);
    if (status < 400) return data;
    throw Object.assign(new Error(`HTTP ${status}`), { status }, data.error);
  }

  return {
    http,
    get: (url: string, params?: object) => sendRequest({ url, params }),
    post: (url: string, data?: unknown) => sendRequest({ method: 'post', url, data }),
    put: (url: string, data?: unknown) => sendRequest({ method: 'put', url, data }),
    patch: (url: string, data?: unknown) => sendRequest({ method: 'patch', url, data }),
    delete: (url: string) => sendRequest({ method: 'delete', url }),
    download: (url: string, params?: object): Promise<Buffer> =>
      sendRequest({ url, params, responseType: 'arraybuffer' }),
  };
}
