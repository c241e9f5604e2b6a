import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import type { HeicTask } from '../services/media/transcodeHeic';

/** libheif applies the file's rotation. Resolves to null, without decoding, for an image above `maxPixelCount`. */
export default async function convertToJpeg({ heic, maxPixelCount }: HeicTask): Promise<Buffer | null> {
  const [image] = await decodeHeic.all({ buffer: heic });
  if (!image) throw new Error('The HEIC file contains no image');
  if (image.width * image.height > maxPixelCount) return null;

  const { data, width, height } = await image.decode();
  return sharp(data, { raw: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .jpeg({ quality: 95 })
    .toBuffer();
}
