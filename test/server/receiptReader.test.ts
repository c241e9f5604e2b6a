import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createReceiptReader } from '@finish-tally/backend/external/ReceiptReader';
import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { isProcessRunning, waitForChildProcess } from '../support/childProcesses';
import { drawReceipt } from '../support/drawReceipt';

const reader = createReceiptReader();
afterAll(() => reader.close());

const image = await drawReceipt([
  'SHERWIN-WILLIAMS',
  '1200 MAIN ST',
  '01/08/2027 7:14 AM',
  'INTERIOR SATIN    78.12',
  'SUBTOTAL    78.12',
  'SALES TAX    6.25',
  'TOTAL    $84.37',
  'YEAR TO DATE    $4,210.55',
]);

describe('reading', () => {
  it('finds the total, vendor and date', async () => {
    expect(await reader.readReceipt(image, [])).toMatchObject({
      amountCents: 8437,
      isAmountVerified: true,
      vendor: 'Sherwin-Williams',
      purchaseDate: '2027-01-08',
      rotationDegrees: 0,
    });
  });

  it.each([
    [90, 270],
    [180, 180],
    [270, 90],
    [20, 0],
    [105, 270],
  ])('reads a photo turned by %i° and reports a correction of %i°', async (angle, rotationDegrees) => {
    const rotatedImage = await sharp(image).rotate(angle, { background: 'gray' }).toBuffer();

    expect(await reader.readReceipt(rotatedImage, [])).toMatchObject({ amountCents: 8437, rotationDegrees });
  });

  it('locates the total in the upright image', async () => {
    const { amountRegion } = await reader.readReceipt(await sharp(image).rotate(180).toBuffer(), []);

    expect(amountRegion?.top).toBeCloseTo(0.73, 1);
  });

  it('reads faded print', async () => {
    const fadedImage = await sharp(image).linear(0.15, 200).toBuffer();

    expect(await reader.readReceipt(fadedImage, [])).toMatchObject({ amountCents: 8437 });
  });

  it.each(['-#', '#-', '(#)'])('reads a return whose amounts are printed as %s', async (format) => {
    const lines = ['SUBTOTAL    58.43', 'SALES TAX    4.82', 'TOTAL    63.25'];
    const returnImage = await drawReceipt(
      lines.map((line) => line.replace(/[\d.]+/, (amount) => format.replace('#', amount))),
    );

    expect(await reader.readReceipt(returnImage, [])).toMatchObject({ amountCents: -6325 });
  });

  it("uses the company's spelling of a known vendor", async () => {
    expect(await reader.readReceipt(image, ['Sherwin Williams'])).toMatchObject({ vendor: 'Sherwin Williams' });
  });

  it.each([
    [600, 800],
    [1, 1],
    [3000, 2],
  ])('finds nothing in a blank image of %i by %i pixels', async (width, height) => {
    const blankImage = await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .jpeg()
      .toBuffer();

    expect(await reader.readReceipt(blankImage, [])).toEqual({
      amountCents: null,
      isAmountVerified: false,
      candidateAmountsCents: [],
      amountRegion: null,
      vendor: null,
      purchaseDate: null,
      ocrConfidence: 0,
      rotationDegrees: 0,
    });
  });
});

describe('the worker process', () => {
  async function startRead(timeoutMs?: number) {
    const newReader = createReceiptReader(timeoutMs);
    onTestFinished(() => newReader.close());
    const workerStart = waitForChildProcess();
    const reading = newReader.readReceipt(image, []);
    return { newReader, reading, worker: await workerStart };
  }

  it('reads the next image after one that is corrupt', async () => {
    await expect(reader.readReceipt(Buffer.from('not an image'), [])).rejects.toThrow('unsupported image format');

    expect(await reader.readReceipt(image, [])).toMatchObject({ amountCents: 8437 });
  });

  it('fails only the current read when it crashes', async () => {
    const { newReader, reading, worker } = await startRead();
    const queuedReading = newReader.readReceipt(image, []);

    worker.kill('SIGKILL');

    await expect(reading).rejects.toThrow();
    expect(await queuedReading).toMatchObject({ amountCents: 8437 });
  });

  it('is replaced when it exits between reads', async () => {
    const { newReader, reading, worker } = await startRead();
    await reading;

    worker.kill('SIGKILL');
    await expect.poll(() => worker.signalCode, { timeout: 20_000 }).toBe('SIGKILL');

    expect(await newReader.readReceipt(image, [])).toMatchObject({ amountCents: 8437 });
  });

  it('is ended when it hangs past the timeout', async () => {
    const { reading, worker } = await startRead(200);

    worker.kill('SIGSTOP');

    await expect(reading).rejects.toThrow('Receipt reading exceeded timeoutMs (200)');
    expect(worker.signalCode).not.toBeNull();
  });

  it('is not restarted after the reader is closed', async () => {
    const closedReader = createReceiptReader();
    await closedReader.close();

    await expect(closedReader.readReceipt(image, [])).rejects.toThrow('ReceiptReader is closed');
  });

  it('fails the current read when the reader is closed', async () => {
    const { newReader, reading } = await startRead();

    await Promise.all([expect(reading).rejects.toThrow('Terminating worker'), newReader.close()]);
  });

  it('exits when its parent is killed', async () => {
    const parent = fork(new URL('../support/receiptReaderParent.ts', import.meta.url), {
      execArgv: ['--import', 'tsx'],
    });
    const [workerId] = await once(parent, 'message');

    parent.kill('SIGKILL');

    await expect.poll(() => isProcessRunning(workerId), { timeout: 20_000 }).toBe(false);
  });
});
