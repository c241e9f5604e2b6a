import { expect } from '@playwright/test';
import { test } from '../support/browserTest';
import { listAxeViolations } from '../support/listAxeViolations';
import { createContractor, createProposal, createSentProposal } from '../support/proposalFixtures';
import { uploadLogo } from '../support/uploadLogo';

test('a client opens the emailed link and signs without JavaScript, and the owner hears of both', async ({
  server,
  browser,
}) => {
  const company = await createContractor(server);
  const { owner, client } = company;
  const listMessages = () => server.mailbox.messages.filter(({ recipients }) => recipients.includes(client.email));
  const { id } = await createProposal(company);
  await owner.post(`/proposals/${id}/send`, { email: client.email });
  await expect.poll(listMessages).toHaveLength(1);

  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(/http\S+/.exec(listMessages()[0].text)[0]);
  await page.getByLabel('Type your full name to sign').fill('Jordan Harper');
  await page.getByRole('button', { name: 'Accept proposal' }).click();

  await expect(page.getByRole('status')).toContainText('Signed by Jordan Harper on January 8, 2027');
  const notifications = (await owner.get('/notifications')).items.reverse();
  expect(notifications.map(({ type }) => type)).toEqual(['proposal_opened', 'proposal_signed']);
  expect((await owner.get(`/proposals/${id}`)).status).toBe('accepted');
  await page.close();
});

test('the client page weighs under 100 KB with its fonts and a logo', async ({ server, page }) => {
  const company = await createContractor(server);
  await uploadLogo(company.owner);
  const { publicToken } = await createSentProposal(company);
  const requests = [];
  page.on('request', (request) => requests.push(request));

  await page.goto(`${server.url}/p/${publicToken}`, { waitUntil: 'networkidle' });

  const bodies = await Promise.all(requests.map(async (request) => (await request.response()).body()));
  expect(requests.filter((request) => request.resourceType() === 'font')).toHaveLength(3);
  expect(Buffer.concat(bodies).length).toBeLessThan(100_000);
});

test('the client page fits 320 px with a long word and a large amount', async ({ server, page }) => {
  const lines = [{ description: 'W'.repeat(80), quantity: 1.5, unitPriceCents: 123_456_789 }];
  const { publicToken } = await createSentProposal(await createContractor(server), { lines, clientId: null });
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto(`${server.url}/p/${publicToken}`);

  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('the client page passes axe-core', async ({ server, page }) => {
  const { publicToken } = await createSentProposal(await createContractor(server), { clientId: null });
  await page.setViewportSize({ width: 320, height: 640 });

  await page.goto(`${server.url}/p/${publicToken}`);

  expect(await listAxeViolations(page)).toEqual([]);
});

test('sending from the web dashboard copies the public link', async ({ server, page, context, openDashboard }) => {
  const company = await createContractor(server);
  const { id } = await createProposal(company);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openDashboard(company.owner, `/proposals/${id}`);

  await page.getByRole('button', { name: 'Send to client' }).click();

  await expect(page.getByText('Link copied.')).toBeVisible();
  const { publicToken } = await company.owner.get(`/proposals/${id}`);
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${server.url}/p/${publicToken}`);
});
