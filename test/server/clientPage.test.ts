import { hashSnapshot } from '@finish-tally/backend/services/signatures/snapshots';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClient } from '../support/createTestClient';
import {
  buildLines,
  createContractor,
  createProposal,
  createSentProposal,
  openClientPage,
  signDocument,
} from '../support/proposalFixtures';
import { setUpTestServer } from '../support/setUpTestServer';
import { uploadLogo } from '../support/uploadLogo';

const server = await setUpTestServer();
const { database } = server.dependencies;
const { http } = createTestClient(server);
let company, owner, proposal;
beforeEach(async () => {
  company = await createContractor(server);
  ({ owner } = company);
  proposal = await createSentProposal(company);
});

const getProposal = () => owner.get(`/proposals/${proposal.id}`);
/** Oldest first. */
const listNotifications = async () => (await owner.get('/notifications')).items.reverse();

describe('opening', () => {
  it.each([
    ['iMessage', { 'User-Agent': 'Mozilla/5.0 Safari/601.2.4 facebookexternalhit/1.1 Facebot Twitterbot/1.0' }],
    ['WhatsApp', { 'User-Agent': 'WhatsApp/2.23.20.0' }],
    ['Slack', { 'User-Agent': 'Slackbot-LinkExpanding 1.0' }],
    ['a prefetch', { 'Sec-Purpose': 'prefetch;prerender' }],
  ])('does not count a request by %s', async (_name, headers) => {
    await openClientPage(server, proposal, headers);

    expect((await getProposal()).status).toBe('sent');
  });

  it('counts a phone whose make ends in "bot"', async () => {
    await openClientPage(server, proposal, { 'User-Agent': 'Mozilla/5.0 (Linux; Android 13; CUBOT X70) Chrome/130' });

    expect((await getProposal()).status).toBe('opened');
  });

  it('records the visit of the client, not an earlier HEAD, preview or view by the owner', async () => {
    server.setNow('2027-02-02 09:05');
    await http.head(`/p/${proposal.publicToken}`);
    await http.get(`/p/preview/${proposal.previewToken}`);
    await owner.get(`/p/${proposal.publicToken}`);

    server.setNow('2027-02-02 18:20');
    await openClientPage(server, proposal);

    expect(await getProposal()).toMatchObject({ status: 'opened', openedAt: '2027-02-03T00:20:00.000Z' });
  });

  it('notifies once for simultaneous visits', async () => {
    await Promise.all(Array.from({ length: 6 }, () => openClientPage(server, proposal)));

    expect(await listNotifications()).toMatchObject([
      { type: 'proposal_opened', title: 'Harper family opened proposal #1', path: `/proposals/${proposal.id}` },
    ]);
  });
});

describe('signing', () => {
  it('keeps the name, time, IP address and a hash that the stored snapshot reproduces', async () => {
    await signDocument(server, proposal, { signedName: '  José   Muñoz ' });

    const { snapshot } = await database('proposals').where({ id: proposal.id }).first();
    expect(await getProposal()).toMatchObject({
      status: 'accepted',
      signedName: 'José Muñoz',
      signedAt: '2027-01-09T00:00:00.000Z',
      signedIp: expect.stringMatching(/^2001:db8:/),
      documentHash: hashSnapshot(snapshot),
    });
  });

  it('notifies once for simultaneous accepts, after the opening', async () => {
    const page = await openClientPage(server, proposal);

    const responses = await Promise.all([page.accept(), page.accept(), page.accept()]);

    expect(responses.map(({ status }) => status)).toEqual([303, 303, 303]);
    expect(await listNotifications()).toMatchObject([{ type: 'proposal_opened' }, { type: 'proposal_signed' }]);
  });

  it('reports the opening first when the page came from a prefetch', async () => {
    await (await openClientPage(server, proposal, { 'Sec-Purpose': 'prefetch' })).accept();

    expect(await listNotifications()).toMatchObject([{ type: 'proposal_opened' }, { type: 'proposal_signed' }]);
  });

  it('keeps the first signature after a second accept and a decline', async () => {
    const page = await openClientPage(server, proposal);
    await page.accept();

    await page.accept({ signedName: 'Someone Else' });
    await page.decline();

    expect(await getProposal()).toMatchObject({ signedName: 'Jordan Harper', declinedAt: null });
  });

  it.each(['', '   ', '...', '\u200b'])('asks again for the name %j', async (signedName) => {
    const response = await signDocument(server, proposal, { signedName });

    expect(response).toMatchObject({ status: 422, data: expect.stringContaining('Enter your name') });
  });

  it('refuses a version that was edited since it was opened, and shows the new one', async () => {
    const page = await openClientPage(server, proposal);
    await owner.patch(`/proposals/${proposal.id}`, { lines: buildLines(915_000) });

    const response = await page.accept();

    expect(response.data).toMatch(/updated after you opened it.*\$9,150\.00/s);
    expect((await getProposal()).status).toBe('opened');
  });

  // The server's clock is set in America/Chicago, two hours ahead of the company.
  it.each([
    ['accepted', '20:00 on its last day', '2027-02-15 22:00'],
    ['expired', '00:01 on the next day', '2027-02-16 02:01'],
  ])('leaves a proposal %s when it is signed at %s in the company zone', async (expectedStatus, _name, now) => {
    const pacificCompany = await createContractor(server, { timeZone: 'America/Los_Angeles' });
    const expiringProposal = await createSentProposal(pacificCompany, { validUntil: '2027-02-15' });
    const page = await openClientPage(server, expiringProposal);

    server.setNow(now);
    await page.accept();

    expect((await pacificCompany.owner.get(`/proposals/${expiringProposal.id}`)).status).toBe(expectedStatus);
  });

  it('refuses a withdrawn proposal, and no longer shows its price', async () => {
    const page = await openClientPage(server, proposal);
    await owner.post(`/proposals/${proposal.id}/withdraw`);

    const response = await page.accept();

    expect(response).toMatchObject({ status: 409, data: expect.stringContaining('This proposal was withdrawn.') });
    expect(response.data).not.toContain('$8,400.00');
  });

  it('works while the plan has lapsed', async () => {
    server.setNow('2027-03-01 09:00');

    await signDocument(server, proposal);

    expect((await getProposal()).status).toBe('accepted');
  });

  it('refuses the preview token', async () => {
    expect((await signDocument(server, { publicToken: proposal.previewToken })).status).toBe(404);
  });
});

it('passes the message of a decline on to the owner', async () => {
  await (await openClientPage(server, proposal)).decline('Over our budget');

  expect(await getProposal()).toMatchObject({ status: 'declined', declineMessage: 'Over our budget' });
  expect((await listNotifications()).at(-1)).toMatchObject({
    type: 'proposal_declined',
    body: 'Maple St. repaint · $8,400.00 · “Over our budget”',
  });
});

describe('the page', () => {
  it('previews a draft', async () => {
    const { previewToken } = await createProposal(company, { lines: buildLines(12_345) });

    expect((await http.get(`/p/preview/${previewToken}`)).data).toMatch(/This is a preview.*\$123\.45/s);
  });

  it('is unchanged by later edits of the company, client and project', async () => {
    const { html: expectedHtml } = await openClientPage(server, proposal);

    await owner.patch('/company', { name: 'New name', defaultTerms: 'New terms' });
    await owner.patch(`/clients/${proposal.clientId}`, { name: 'New client name' });
    await owner.patch(`/projects/${proposal.projectId}`, { name: 'New project name' });

    expect((await openClientPage(server, proposal)).html).toBe(expectedHtml);
  });

  it('keeps the logo with which it was sent', async () => {
    await uploadLogo(owner);
    const brandedProposal = await createSentProposal(company);

    await owner.delete('/company/logo');

    expect((await openClientPage(server, brandedProposal)).html).toContain('<img src="data:image/webp');
  });

  it('shows no amount but those of the proposal', async () => {
    await owner.patch(`/projects/${proposal.projectId}`, { openingLaborCents: 123_400 });

    const { html } = await openClientPage(server, proposal);

    expect(html.match(/\$[\d,.]+/g)).toEqual(['$8,400.00', '$8,400.00']);
  });

  it('shows markup in a description as text', async () => {
    const lines = [{ description: '<b>3/4" trim</b>', quantity: 1, unitPriceCents: 100 }];

    const { html } = await openClientPage(server, await createSentProposal(company, { lines }));

    expect(html).toContain('&lt;b&gt;3/4&quot; trim&lt;/b&gt;');
  });

  it('asks not to be indexed', async () => {
    expect((await openClientPage(server, proposal)).headers['x-robots-tag']).toBe('noindex, nofollow');
  });

  it.each(['/p/unknown', '/p/unknown/pdf', '/p/preview/unknown', '/p/'])(
    'explains that %s is not a link',
    async (path) => {
      expect(await http.get(path)).toMatchObject({
        status: 404,
        data: expect.stringContaining('This link doesn’t work'),
      });
    },
  );

  it('asks an address to wait after 300 forms and PDFs', async () => {
    const visitor = createTestClient(server).http;
    await Promise.all(Array.from({ length: 300 }, () => visitor.get('/p/unknown/pdf')));

    const response = await visitor.post(`/p/${proposal.publicToken}/decline`);

    expect(response).toMatchObject({ status: 429, data: expect.stringContaining('Too many tries') });
  });

  it('answers a malformed body with HTML', async () => {
    const headers = { 'Content-Type': 'application/json' };

    const response = await http.post(`/p/${proposal.publicToken}/accept`, Buffer.from('{'), { headers });

    expect(response).toMatchObject({ status: 400, data: expect.stringContaining('<h1>Something went wrong') });
  });
});
