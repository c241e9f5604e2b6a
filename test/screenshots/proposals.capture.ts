import { createOwner } from '../support/fixtures';
import { buildLines, createChangeOrder, createContractor, createSentProposal } from '../support/proposalFixtures';
import { test } from './screenshotTest';

test('proposal list', async ({ server, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/proposals');
  await capture('proposals');
  await openScreen(await createOwner(server), '/proposals');
  await capture('proposals-empty');
});

for (const status of ['draft', 'sent', 'opened', 'accepted', 'declined', 'expired', 'withdrawn']) {
  test(`${status} proposal`, async ({ seed, openScreen, capture }) => {
    const { items } = await seed.users.maria.get('/proposals');
    await openScreen(seed.users.maria, `/proposals/${items.find((proposal) => proposal.status === status).id}`);
    await capture(`proposal-${status}`);
  });
}

test('proposal sheets and a failed email', async ({ server, page, t, openScreen, capture }) => {
  const company = await createContractor(server);
  const { id, createdAt } = await createSentProposal(company, { lines: buildLines(123_456_789) });
  const path = `/proposals/${id}`;
  const delivery = { id, companyId: company.owner.companyId, documentId: id, path, createdAt };
  await server.dependencies
    .database('mailDeliveries')
    .insert({ ...delivery, recipient: 'jordan@example.com', status: 'failed' });
  await openScreen(company.owner, path);
  await capture('proposal-email-failed');
  await page.getByRole('button', { name: t('signing.email'), exact: true }).click();
  await capture('proposal-email');
  await page.getByRole('button', { name: t('common.close') }).click();
  await page.getByRole('button', { name: t('common.more') }).click();
  await capture('proposal-menu');
  await page.getByRole('menuitem', { name: t('signing.withdraw') }).click();
  await capture('proposal-withdraw');
});

test('proposal editor', async ({ page, t, seed, openScreen, capture }) => {
  const { items } = await seed.users.maria.get('/proposals');
  await openScreen(seed.users.maria, `/proposals/${items.find(({ status }) => status === 'opened').id}/edit`);
  await page.getByText('Priya Raman').waitFor();
  await capture('proposal-edit');
  await openScreen(seed.users.maria, '/proposals/new');
  await capture('proposal-new');
  await page.getByRole('textbox', { name: t('proposals.unitPrice') }).fill('12,50');
  await page.getByRole('button', { name: t('signing.saveDraft') }).click();
  await capture('proposal-new-errors');
});

test('change orders', async ({ page, seed, openScreen, capture }) => {
  const { maria } = seed.users;
  await openScreen(maria, `/projects/${seed.projectIds.maple}?tab=changeOrders`);
  await page.getByText('#1 Leave out the closets').scrollIntoViewIfNeeded();
  await capture('change-orders');
  const [sentChangeOrder, signedChangeOrder] = (await maria.get(`/projects/${seed.projectIds.maple}/change-orders`))
    .items;
  await openScreen(maria, `/change-orders/${sentChangeOrder.id}`);
  await capture('change-order-sent');
  await openScreen(maria, `/change-orders/${sentChangeOrder.id}/edit`);
  await capture('change-order-edit');
  await openScreen(maria, `/change-orders/${signedChangeOrder.id}`);
  await capture('change-order-approved');
  await openScreen(maria, `/change-orders/${signedChangeOrder.id}/edit`);
  await capture('change-order-locked');
});

test('new change order', async ({ server, page, t, openScreen, capture }) => {
  const company = await createContractor(server);
  await openScreen(company.owner, `/projects/${company.project.id}?tab=changeOrders`);
  await capture('change-orders-empty');
  await openScreen(company.owner, `/change-orders/new?projectId=${company.project.id}`);
  await capture('change-order-new');
  await openScreen(company.owner, `/change-orders/${(await createChangeOrder(company)).id}`);
  await capture('change-order-draft');
  await page.getByRole('button', { name: t('changeOrders.approve') }).click();
  await capture('change-order-approve');
});

test('clients', async ({ server, page, seed, openScreen, capture }) => {
  await openScreen(seed.users.maria, '/clients');
  await capture('clients');
  await page.getByText('Harper family').click();
  await capture('clients-edit');
  const owner = await createOwner(server);
  await openScreen(owner, '/clients');
  await capture('clients-empty');
  await openScreen(owner, '/clients/new');
  await capture('clients-new');
});
