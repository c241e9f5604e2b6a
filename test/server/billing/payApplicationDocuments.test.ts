import { beforeAll, expect, it } from 'vitest';
import { createContract, createIssuedApplication, saveSchedule } from '../../support/billingFixtures';
import { generateEmail } from '../../support/fixtures';
import { createApprovedChangeOrder } from '../../support/proposalFixtures';
import { hasPdfImage, readPdfPages, readWorkbook } from '../../support/readDocuments';
import { setUpTestServer, waitForMail } from '../../support/setUpTestServer';
import { uploadLogo } from '../../support/uploadLogo';

const server = await setUpTestServer();
let owner, application, pages;
beforeAll(async () => {
  const contract = await createContract(server, { retainagePct: 10 });
  owner = contract.owner;
  await saveSchedule(contract);
  await createApprovedChangeOrder(contract, { description: 'Omit closets', amountCents: -30_000 });
  application = await createIssuedApplication(contract, [300_000, 0, -30_000]);
  pages = await readPdfPages(await owner.download(`/pay-applications/${application.id}/pdf`));
});

it.each([
  '8. Payment due now (6 - 7) $2,430.00',
  'New on this application $0.00 -$300.00 -$300.00',
  'Notary public',
  'not an AIA document',
])('prints "%s" on the first page', (text) => {
  expect(pages[0]).toContain(text);
});

it('prints a change order as a row of the continuation sheet', () => {
  expect(pages[1]).toContain('CO 1 Omit closets -$300.00 $0.00 -$300.00 $0.00 -$300.00 100% $0.00 -$30.00');
});

it('does not print a logo that was added after it was issued', async () => {
  const contract = await createContract(server);
  await saveSchedule(contract);
  const { id } = await createIssuedApplication(contract, [100]);

  await uploadLogo(contract.owner);

  expect(hasPdfImage(await contract.owner.download(`/pay-applications/${id}/pdf`))).toBe(false);
});

it('writes amounts to Excel as numbers', async () => {
  const sheets = await readWorkbook(await owner.download(`/pay-applications/${application.id}/xlsx`));

  expect(sheets[1].rows).toContainEqual(['1', 'Phase 1', 6000, 0, 3000, 0, 3000, 0.5, 3000, 300]);
});

it('emails the application with its invoice', async () => {
  const email = generateEmail();
  await owner.post(`/invoices/${application.invoiceId}/send`, { email });

  const { attachments } = await waitForMail(server, email);

  expect(attachments.map(({ filename }) => filename)).toEqual([
    'Invoice 1 - Brightside Painting.pdf',
    'Pay application 1 - Maple St. repaint.pdf',
  ]);
});
