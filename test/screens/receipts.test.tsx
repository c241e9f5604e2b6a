import { screen, waitFor } from '@testing-library/react-native';
import { createTestPhone, fillField, launchAs, pressControl } from '../support/createTestPhone';
import { drawReceipt } from '../support/drawReceipt';
import { clockIn, createCompany, createWorker } from '../support/fixtures';
import { forkTestServer } from '../support/forkTestServer';
import { getMaterialsCostCents, PAINT_RECEIPT_LINES } from '../support/receiptFixtures';

const server = forkTestServer();
let company, phone;
beforeEach(async () => {
  company = await createCompany(server);
  await clockIn(company, '2027-01-08 07:00');
  phone = createTestPhone(server);
  phone.state.nextPhoto = await drawReceipt(PAINT_RECEIPT_LINES);
  await launchAs(company.worker, undefined, phone);
  await screen.findByRole('button', { name: 'Clock out' });
  await pressControl('Receipts', 'tab');
  await screen.findByText('No receipts yet');
});

async function takePhoto() {
  await pressControl('Add receipt');
  await pressControl('Take photo');
  await screen.findByText('Check the receipt');
}

async function saveReceipt(amount?: string) {
  if (amount) await fillField('Amount', amount);
  await pressControl('Save receipt');
  await waitFor(() => expect(screen.queryByLabelText('Save receipt') === null).toBe(true));
}

/** Newest first. */
function expectServerReceipts(expectedReceipts, view = 'all') {
  return waitFor(async () =>
    expect((await company.worker.get('/receipts', { view })).items).toMatchObject(expectedReceipts),
  );
}

it('prefills the total of a photographed receipt and adds it to the open shift’s project', async () => {
  await takePhoto();

  await screen.findByText('Read from your photo', {}, { timeout: 60_000 });
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$84.37');
  await saveReceipt();

  await waitFor(async () => expect(await getMaterialsCostCents(company)).toBe(8437));
});

it('keeps a typed amount when the reading arrives', async () => {
  await phone.setOnline(false);
  await takePhoto();
  await fillField('Amount', '90');

  await phone.setOnline(true);
  await screen.findByDisplayValue('Midtown Paint Supply');
  await saveReceipt();

  await expectServerReceipts([{ amountCents: 9000, vendor: 'Midtown Paint Supply' }]);
});

it('discards a retaken photo on the phone and on the server', async () => {
  await takePhoto();
  await screen.findByText('Read from your photo');
  phone.state.nextPhoto = await drawReceipt(['CORNER HARDWARE', 'SUBTOTAL 50.40', 'TAX 3.78', 'TOTAL 54.18']);

  await pressControl('Retake');
  await pressControl('Take photo');
  await screen.findByDisplayValue('$54.18');
  await saveReceipt();

  await expectServerReceipts([{ amountCents: 5418 }]);
  await expectServerReceipts([], 'unfinished');
  expect(phone.state.storedPhotos.size).toBe(0);
});

it('offers the gallery when the camera is denied', async () => {
  phone.state.isCameraAllowed = false;
  await pressControl('Add receipt');
  await screen.findByText('The camera is off for Finish Tally');

  await pressControl('Gallery');

  expect(await screen.findByDisplayValue('$84.37')).toBeOnTheScreen();
});

it('saves a typed amount after the server refuses the file', async () => {
  phone.state.nextPhoto = Buffer.from('%PDF-1.7');
  await takePhoto();
  await screen.findByText(/Not accepted\. That file isn’t a JPEG/);

  await saveReceipt('54.18');

  await expectServerReceipts([{ amountCents: 5418, imageKey: null, status: 'ready' }]);
});

describe('without a signal', () => {
  beforeEach(() => phone.setOnline(false));

  it('sends the receipt and its photo once after a restart', async () => {
    await takePhoto();
    await saveReceipt('54.18');
    await phone.launch('/receipts');
    await screen.findByText('Waiting to sync');

    await phone.setOnline(true);

    await expectServerReceipts([{ amountCents: 5418, imageKey: expect.any(String) }]);
  });

  it('keeps an interrupted capture in the list, to be finished and read later', async () => {
    await takePhoto();
    await phone.launch('/receipts');

    await pressControl(/Tap to finish/);
    await saveReceipt();
    await phone.setOnline(true);

    await expectServerReceipts([{ amountCents: 8437, needsReview: true }]);
  });

  it('saves the amount and shows an error when the queued photo is missing', async () => {
    await takePhoto();
    await saveReceipt('54.18');
    phone.state.storedPhotos.clear();

    await phone.setOnline(true);
    await pressControl(/Not accepted/);

    expect(await screen.findByText(/The photo is no longer on this device/)).toBeOnTheScreen();
    await expectServerReceipts([{ amountCents: 5418, status: 'ready' }]);
  });

  it('counts a receipt once, and sends the next, after a lost response', async () => {
    for (const amount of ['86.40', '19.99']) {
      await pressControl('Add receipt');
      await pressControl('No photo');
      await saveReceipt(amount);
    }
    let saveCount = 0;
    phone.services.httpClient.interceptors.response.use((response) => {
      const isSave = response.config.method === 'post' && response.config.url === '/receipts';
      if (isSave && ++saveCount === 1) throw new Error('The response was lost');
      return response;
    });

    await phone.setOnline(true);

    await expectServerReceipts([{ amountCents: 1999 }, { amountCents: 8640 }]);
  });

  it('holds a queued receipt back from the next user of the phone', async () => {
    await takePhoto();
    await saveReceipt('54.18');
    await launchAs(await createWorker(company.owner, { name: 'Dana Reed' }), '/receipts', phone);
    await phone.setOnline(true);
    await screen.findByText('No receipts yet');

    await launchAs(company.worker, '/receipts', phone);

    await expectServerReceipts([{ userName: 'Luis Ortega', amountCents: 5418 }]);
  });
});
