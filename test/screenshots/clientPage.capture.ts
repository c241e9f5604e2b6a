import { buildLines, createContractor, createSentChangeOrder, createSentProposal } from '../support/proposalFixtures';
import { test } from './screenshotTest';

test('client page states', async ({ server, page, seed, capture }) => {
  const { maria } = seed.users;
  const { items } = await maria.get('/proposals');
  for (const status of ['draft', 'opened', 'accepted', 'declined', 'expired', 'withdrawn']) {
    const { id } = items.find((proposal) => proposal.status === status);
    const { publicToken, previewToken } = await maria.get(`/proposals/${id}`);
    await page.goto(`${server.url}/p/${publicToken ?? `preview/${previewToken}`}`);
    await capture(`client-page-${status}`, { fullPage: true });
  }
  await page.goto(`${server.url}/p/unknown`);
  await capture('client-page-unknown');
});

test('client page of a change order', async ({ server, page, capture }) => {
  const company = await createContractor(server);
  await company.owner.patch(`/clients/${company.client.id}`, { email: null });
  await page.goto(`${server.url}/p/${(await createSentChangeOrder(company)).publicToken}`);
  await capture('client-page-change-order', { fullPage: true });
  await page.getByText('Decline', { exact: true }).click();
  await capture('client-page-decline', { fullPage: true });
  await page.emulateMedia({ media: 'print' });
  await capture('client-page-print', { fullPage: true });
});

test('signing and its emails', async ({ server, page, capture, captureMail }) => {
  const company = await createContractor(server);
  const { owner, client } = company;
  const { id, publicToken } = await createSentProposal(company, { validUntil: '2027-02-15' });
  const acceptButton = page.getByRole('button', { name: 'Accept proposal' });

  await owner.post(`/proposals/${id}/send`, { email: client.email });
  await captureMail('mail-proposal', client.email);
  await page.goto(`${server.url}/p/${publicToken}`);
  await acceptButton.click();
  await capture('client-page-blank-name', { fullPage: true });
  await owner.patch(`/proposals/${id}`, { lines: buildLines(915_000) });
  await page.getByLabel('Type your full name to sign').fill('Jordan Harper');
  await acceptButton.click();
  await capture('client-page-changed', { fullPage: true });
  await acceptButton.click();
  await captureMail('mail-proposal-signed', client.email, /^Your /);
});
