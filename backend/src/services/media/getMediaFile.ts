import type { Dependencies } from '../../dependencies';
import { NotFoundError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { getCompanyRow } from '../companies/companies';
import { findCurrentImageKey } from '../receipts/receiptImages';

interface MediaFile {
  content: Buffer;
  mimeType: string;
}

/** Resolves `key` to the logo of the actor's company, or to an image of a receipt that the actor may see. */
export async function getMediaFile(
  { database, mediaStorage }: Dependencies,
  actor: Actor,
  key: string,
): Promise<MediaFile> {
  const { companyId } = actor;
  const imageKey = await findCurrentImageKey(database, actor, key);
  if (imageKey) return { content: await mediaStorage.readFile(companyId, imageKey), mimeType: 'image/jpeg' };

  const { logoKey } = await getCompanyRow(database, companyId);
  if (key !== logoKey) throw new NotFoundError('Media file', key);
  return { content: await mediaStorage.readFile(companyId, key), mimeType: 'image/png' };
}
