import { fork } from 'node:child_process';
import { once } from 'node:events';
import { crc32, gzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { createCompany } from '../../support/fixtures';
import { createBlankImage } from '../receipts/createFakeReader';

// A server that holds an oversized input in its heap exits, and its requests fail without a response.
const HEAP_MEGABYTES = 128;
const CONCURRENT_REQUEST_COUNT = 4;
const MEGABYTE = 1024 * 1024;

const execArgv = ['--import', 'tsx', `--max-old-space-size=${HEAP_MEGABYTES}`];
const serverProcess = fork('test/support/testServerProcess.ts', { execArgv });
const exit = once(serverProcess, 'exit');
afterAll(async () => {
  if (serverProcess.connected) serverProcess.disconnect();
  await exit;
});
const [url] = await Promise.race([once(serverProcess, 'message'), exit]);
const { owner, project } = await createCompany({ url });

function buildPost(path: string, data: unknown, headers = {}) {
  return { method: 'post', url: path, data, headers };
}

function buildUpload(image: Buffer) {
  const form = new FormData();
  form.set('image', new Blob([image]));
  return buildPost('/receipts/upload', form);
}

/** A small PNG file whose header states another size. */
async function createPngHeader(sidePixels: number): Promise<Buffer> {
  const png = await createBlankImage().png().toBuffer();
  png.writeUInt32BE(sidePixels, 16);
  png.writeUInt32BE(sidePixels, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const proposalsPath = `/projects/${project.id}/proposals`;
const longLine = { description: 'x'.repeat(10_000), quantity: 1, unitPriceCents: 100 };
const gzipHeaders = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
const century = { from: '2000-01-01', to: '2099-12-31', periodStart: '2000-01-01', periodEnd: '2099-12-31' };

it.each([
  ['2 MB of JSON', 413, buildPost('/projects', { name: 'x'.repeat(2 * MEGABYTE) })],
  [
    'gzip that inflates to 1 GB',
    413,
    buildPost('/projects', Buffer.concat(Array(1024).fill(gzipSync(' '.repeat(MEGABYTE)))), gzipHeaders),
  ],
  ['300,000 empty proposal lines', 400, buildPost(proposalsPath, { lines: Array(300_000).fill({}) })],
  ['a proposal of 60,000 characters', 400, buildPost(proposalsPath, { lines: Array(6).fill(longLine) })],
  ['400,000 invalid ids', 400, buildPost('/notifications/read', { ids: Array(400_000).fill(0) })],
  ['a 21 MB photo', 413, buildUpload(Buffer.alloc(21 * MEGABYTE))],
  ['a 2,500-megapixel photo', 422, buildUpload(await createPngHeader(50_000))],
  ['a 20 kB form', 413, buildPost('/sign-in', new URLSearchParams({ email: 'x'.repeat(20_000) }))],
  ['a 20 kB URL', 431, { url: '/projects', params: { search: 'x'.repeat(20_000) } }],
  ['a page of 501 rows', 400, { url: '/time-entries', params: { limit: 501 } }],
  ['a century of timesheets', 400, { url: '/timesheets', params: century }],
  ['a century of assignments', 400, { url: '/assignments', params: century }],
  ['a century of payroll', 400, { url: '/pay-runs/preview', params: century }],
  ['an export of a century', 400, { url: '/exports/time-entries?format=pdf', params: century }],
])('refuses %s with status %i under a heap cap', async (_title, expectedStatus, request) => {
  const responses = await Promise.all(
    Array.from({ length: CONCURRENT_REQUEST_COUNT }, () => owner.http.request(request)),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(CONCURRENT_REQUEST_COUNT).fill(expectedStatus));
});
