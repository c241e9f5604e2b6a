import sharp from 'sharp';
import { expect, it } from 'vitest';
import { drawReceipt } from '../../support/drawReceipt';
import { clockIn, createCompany } from '../../support/fixtures';
import { PAINT_RECEIPT_LINES, uploadReceipt } from '../../support/receiptFixtures';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitForReading } from './createFakeReader';

const server = await setUpTestServer();
const image = await drawReceipt(PAINT_RECEIPT_LINES);

it('reads a sideways photo and stores it upright', async () => {
  const { worker } = await createCompany(server);
  const { width, height } = await sharp(image).metadata();

  const { id } = await uploadReceipt(worker, await sharp(image).rotate(90).toBuffer());

  expect(await waitForReading(worker, id)).toMatchObject({ amountCents: 8437, imageAspectRatio: width / height });
});

it('answers a clock-in before ten receipts have been read', async () => {
  const company = await createCompany(server);
  await Promise.all(Array.from({ length: 10 }, () => uploadReceipt(company.worker, image)));

  await clockIn(company, '2027-01-08 07:00');

  const { items } = await company.worker.get('/receipts', { view: 'unfinished' });
  expect(items.map(({ status }) => status)).toContain('reading');
});
