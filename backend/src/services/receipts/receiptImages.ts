import { idSchema } from '@finish-tally/core/schemas/fields';
import { compact } from 'es-toolkit';
import type { Knex } from 'knex';
import type { MediaStorage } from '../../external/MediaStorage';
import { enqueueJob } from '../../jobs/enqueueJob';
import type { ReceiptRow } from '../../models/receipt';
import { getVisibilityFilter, type Actor } from '../auth/Actor';
import { convertImage, type EncodedImage } from '../media/convertImage';

const MAX_SIDE_PIXELS = 3200;
const THUMBNAIL_SIDE_PIXELS = 192;
const IMAGE_KEY_PATTERN = /^(?<id>[\da-f-]{36})_(0|90|180|270)(?<thumbnailSuffix>_thumbnail)?\.jpg$/;

interface ReceiptImages {
  image: EncodedImage;
  thumbnail: EncodedImage;
  rotationDegrees: number;
}

type ImageColumns = Pick<ReceiptRow, 'imageKey' | 'thumbnailKey' | 'imageAspectRatio'>;

export async function renderReceiptImages(source: Buffer, rotationDegrees: number): Promise<ReceiptImages> {
  const image = await convertImage(source, (output) =>
    output
      .rotate(rotationDegrees)
      .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 88 }),
  );
  const thumbnail = await convertImage(image.content, (output) =>
    output.resize(THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS).jpeg(),
  );
  return { image, thumbnail, rotationDegrees };
}

export async function storeReceiptImages(
  mediaStorage: MediaStorage,
  { id, companyId }: ReceiptRow,
  { image, thumbnail, rotationDegrees }: ReceiptImages,
): Promise<ImageColumns> {
  const imageKey = `${id}_${rotationDegrees}.jpg`;
  const thumbnailKey = `${id}_${rotationDegrees}_thumbnail.jpg`;
  await mediaStorage.saveFile(companyId, imageKey, image.content);
  await mediaStorage.saveFile(companyId, thumbnailKey, thumbnail.content);
  return { imageKey, thumbnailKey, imageAspectRatio: image.width / image.height };
}

/** The files that `row` names are deleted once the transaction commits. */
export async function enqueueImageDeletion(trx: Knex.Transaction, row: ReceiptRow): Promise<void> {
  const keys = compact([row.imageKey, row.thumbnailKey]);
  await enqueueJob(trx, 'deleteMediaFiles', { companyId: row.companyId, keys });
}

/** The key that an upload returned stays valid after the reader rotates the image, and names the rotated one. */
export async function findCurrentImageKey(database: Knex, actor: Actor, key: string): Promise<string | null> {
  const { id, thumbnailSuffix } = IMAGE_KEY_PATTERN.exec(key)?.groups ?? {};
  if (!idSchema.safeParse(id).success) return null;

  const row = await database('receipts')
    .where({ id, deletedAt: null })
    .where(getVisibilityFilter(actor, 'receipts'))
    .first('imageKey', 'thumbnailKey');
  if (!row) return null;
  return thumbnailSuffix ? row.thumbnailKey : row.imageKey;
}
