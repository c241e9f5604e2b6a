import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { generateEmail } from '../../support/fixtures';
import { readCsv, readWorkbook } from '../../support/readDocuments';
import { setUpTestServer, waitForMail } from '../../support/setUpTestServer';
import { createRecords } from '../access/support/createRecords';
import { API_ROUTES } from '../access/support/routes';
import { sendRouteRequest } from '../access/support/sendRouteRequest';
import { buildValidRequest } from '../access/support/validRequests';
import { createFakeReader } from '../receipts/createFakeReader';

/** Has a meaning in a spreadsheet, HTML, SQL, a template, a path and a mail header. */
const TEXT = `=1+1 "><i>x</i> '?{{a}}$& ../\\ , <b@example.com>`;
const ESCAPED_MARKUP = '&quot;&gt;&lt;i&gt;x&lt;/i&gt;';
const WEEK = { from: '2027-01-04', to: '2027-01-10' };
const REPORT_PATHS = ['timesheet', 'time-entries', 'job-costs', 'receipts'].map((name) => `/exports/${name}`);
const DOCUMENT_ROUTES = [...Object.keys(API_ROUTES).filter((name) => /\/(pdf|xlsx)$/.test(name)), 'GET /p/:token/pdf'];

const server = await setUpTestServer({ getOverrides: () => ({ receiptReader: createFakeReader() }) });
const records = await createRecords(server, `${TEXT}\r\nBcc: c@example.com`);
const { owner } = records;

function sendAsOwner(routeName: string, changes = {}) {
  return sendRouteRequest(server, { ...buildValidRequest(routeName, records), ...changes }, owner);
}

describe('a page', () => {
  it.each([
    ['GET /account', {}],
    ['GET /invite/:inviteCode', {}],
    ['GET /p/preview/:token', {}],
    ['GET /p/:token', { param: records.sentChangeOrder.publicToken }],
    ['POST /p/:token/accept', { body: { signedName: TEXT, email: TEXT } }],
    ['POST /p/:token/decline', { body: { message: TEXT.repeat(50) } }],
    ['POST /sign-up', { body: { companyName: TEXT, name: TEXT, email: TEXT, timeZone: TEXT } }],
    ['POST /sign-in', { body: { email: TEXT }, query: { next: `/app/${TEXT}` } }],
    ['POST /forgot-password', { body: { email: TEXT } }],
  ])('of %s escapes markup', async (routeName, changes) => {
    const { text } = await sendAsOwner(routeName, changes);

    expect(text).toContain(ESCAPED_MARKUP);
    expect(text).not.toContain('<i>x');
  });
});

describe.each(DOCUMENT_ROUTES)('the file of %s', (routeName) => {
  it('holds the markup as text', async () => {
    expect((await sendAsOwner(routeName)).text).toContain('<i>x</i>');
  });

  it('has a name without path or header syntax', async () => {
    const { headers } = await sendAsOwner(routeName);

    expect(headers['content-disposition']).toMatch(/^attachment; filename="\w[\w .,&-]+\.(pdf|xlsx)"$/);
  });
});

it.each([...REPORT_PATHS, '/exports/gusto', '/exports/quickbooks'])('starts no CSV cell of %s with =', async (path) => {
  const cells = readCsv(String(await owner.download(path, { ...WEEK, format: 'csv' }))).flat();

  expect(cells).toContainEqual(expect.stringContaining('1+1'));
  expect(cells).not.toContainEqual(expect.stringMatching(/^=/));
});

it.each(REPORT_PATHS)('stores the text in the workbook of %s as a string, not a formula', async (path) => {
  const workbook = await owner.download(path, { ...WEEK, format: 'xlsx' });

  expect((await readWorkbook(workbook))[0].rows.flat()).toContainEqual(expect.stringContaining(TEXT));
  expect(strFromU8(unzipSync(workbook)['xl/worksheets/sheet1.xml'])).not.toMatch(/<f>[^<]*1\+1/);
});

describe.each([
  ['a proposal', `/proposals/${records.proposal.id}/send`],
  ['an invoice', `/invoices/${records.invoice.id}/send`],
])('the email of %s', (_title, path) => {
  async function sendMail() {
    const email = generateEmail();
    await owner.post(path, { email });
    return { email, ...(await waitForMail(server, email)) };
  }

  it("keeps the company's name within its headers", async () => {
    const mail = await sendMail();
    const name = `${TEXT} Bcc: c@example.com`;

    expect(mail).toMatchObject({
      recipients: [mail.email],
      subject: expect.stringContaining(name),
      from: { value: [{ name }] },
      replyTo: { value: [{ name, address: owner.email }] },
    });
  });

  it('escapes markup', async () => {
    const { html } = await sendMail();

    expect(html).toContain(ESCAPED_MARKUP);
    expect(html).not.toContain('<i>x');
  });
});
