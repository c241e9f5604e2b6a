import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeEach, describe, expect, it } from 'vitest';
import { createCompany, createOwner, createWorker } from '../../support/fixtures';
import { uploadReceipt } from '../../support/receiptFixtures';
import { setUpTestServer, waitUntil } from '../../support/setUpTestServer';
import { createBlankImage, createFakeReader, READING, waitForReading } from './createFakeReader';

const receiptReader = createFakeReader();
const server = await setUpTestServer({ getOverrides: () => ({ receiptReader }) });
const { owner, worker } = await createCompany(server);
const jpeg = await createBlankImage().jpeg().toBuffer();
const heic = await readFile(new URL('blackAboveWhite.heic', import.meta.url));
beforeEach(() => void (receiptReader.readReceipt = async () => READING));

async function getMetadata(key: string) {
  return sharp(await worker.download(`/media/${key}`)).metadata();
}

describe('an uploaded image', () => {
  it.each(['jpeg', 'png', 'webp'])('is recognized as %s by its content and stored as a JPEG', async (format) => {
    const { imageKey } = await uploadReceipt(worker, await createBlankImage().toFormat(format).toBuffer());

    expect(await getMetadata(imageKey)).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
  });

  it('is decoded upright from HEIC', async () => {
    const { imageKey } = await uploadReceipt(worker, heic);

    const image = sharp(await worker.download(`/media/${imageKey}`));
    const { data, info } = await image.threshold().raw().toBuffer({ resolveWithObject: true });
    expect([info.width, info.height, data.at(0), data.at(-1)]).toEqual([64, 128, 0, 255]);
  });

  it('has its EXIF orientation applied once', async () => {
    const photo = await createBlankImage(4032, 3024).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    const { width, height, orientation } = await getMetadata((await uploadReceipt(worker, photo)).imageKey);

    expect([width, height, orientation]).toEqual([2400, 3200, undefined]);
  });

  it('loses its EXIF location', async () => {
    const location = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '39/1 45/1 32/1' } };

    const { imageKey } = await uploadReceipt(worker, await createBlankImage().withExif(location).jpeg().toBuffer());

    expect((await getMetadata(imageKey)).exif).toBeUndefined();
  });

  it('gets a thumbnail', async () => {
    const { thumbnailKey } = await uploadReceipt(worker, jpeg);

    expect(await getMetadata(thumbnailKey)).toMatchObject({ width: 192, height: 192 });
  });

  it('is rotated as the reader says, also under the key that the upload returned', async () => {
    receiptReader.readReceipt = async () => ({ ...READING, rotationDegrees: 90 });
    const upload = await uploadReceipt(worker, jpeg);

    const receipt = await waitForReading(worker, upload.id);

    expect(receipt.imageAspectRatio).toBe(0.75);
    expect(await getMetadata(upload.imageKey)).toMatchObject({ width: 30, height: 40 });
  });

  it('is removed from the disk when it is discarded', async () => {
    const company = await createCompany(server);
    const { id } = await uploadReceipt(company.worker, jpeg);
    const profile = await company.worker.get('/me');

    await company.worker.delete(`/receipts/${id}`);

    const directory = join(server.dependencies.settings.mediaDirectory, profile.company.id);
    await waitUntil(async () => expect(await readdir(directory)).toEqual([]));
  });
});

describe('an upload is refused', () => {
  it.each([
    ['an empty file', Buffer.alloc(0), 'image_unsupported'],
    ['a PDF', Buffer.from('%PDF-1.7'), 'image_unsupported'],
    ['an SVG', Buffer.from('<svg width="9" height="9"/>'), 'image_unsupported'],
    ['a truncated JPEG', jpeg.subarray(0, -8), 'image_corrupt'],
    ['a truncated HEIC', heic.subarray(0, 100), 'image_corrupt'],
    ['a file above 20 MB', Buffer.concat([jpeg], 21 * 1024 * 1024), 'image_too_large'],
  ])('for %s', async (_description, content, code) => {
    await expect(uploadReceipt(worker, content)).rejects.toMatchObject({ code });
  });

  it('for an image above 65 megapixels', async () => {
    const photo = await createBlankImage(8200, 8200).jpeg({ optimiseCoding: false }).toBuffer();

    await expect(uploadReceipt(worker, photo)).rejects.toMatchObject({ status: 422, code: 'image_too_many_pixels' });
  });

  it('without an image', async () => {
    await expect(worker.post('/receipts/upload', {})).rejects.toMatchObject({ status: 400, code: 'invalid_input' });
  });
});

describe('GET /media/:key', () => {
  it('serves a receipt photo to its worker and the office only', async () => {
    const { imageKey } = await uploadReceipt(worker, jpeg);
    const users = [worker, owner, await createWorker(owner), await createOwner(server)];

    const responses = await Promise.all(users.map((user) => user.http.get(`/media/${imageKey}`)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
  });

  it('serves the logo of the caller’s company', async () => {
    const { database, mediaStorage } = server.dependencies;
    const { company } = await owner.get('/me');
    await mediaStorage.saveFile(company.id, 'logo.png', await createBlankImage().png().toBuffer());
    await database('companies').where({ id: company.id }).update({ logoKey: 'logo.png' });

    const { status, headers } = await worker.http.get('/media/logo.png');

    expect([status, headers['content-type']]).toEqual([200, 'image/png']);
  });
});
