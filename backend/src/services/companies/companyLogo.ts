import { randomUUID } from 'node:crypto';
import type { Knex } from 'knex';
import type { Dependencies } from '../../dependencies';
import type { Actor } from '../auth/Actor';
import { convertImage } from '../media/convertImage';

/** Sharp enough for a letterhead, and light enough for the client page. */
const MAX_LOGO_SIZE_PX = 320;

/** An earlier logo's file is kept, since the snapshots of sent documents refer to it. */
export async function saveLogo(
  { database, mediaStorage }: Dependencies,
  { companyId }: Actor,
  upload: Buffer,
): Promise<void> {
  const { content } = await convertImage(upload, (image) =>
    image
      .resize(MAX_LOGO_SIZE_PX, MAX_LOGO_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
      .png({ palette: true, dither: 0 }),
  );
  const logoKey = `${randomUUID()}.png`;
  await mediaStorage.saveFile(companyId, logoKey, content);
  await database('companies').where({ id: companyId }).update({ logoKey });
}

export async function removeLogo(database: Knex, { companyId }: Actor): Promise<void> {
  await database('companies').where({ id: companyId }).update({ logoKey: null });
}
