import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

/** Limits the area, not the longer side, so that a long, narrow receipt keeps a legible width. */
const MAX_PIXEL_COUNT = 1500 * 2000;
/** 12 s on a weak signal of 300 kbit/s. */
const TARGET_BYTE_COUNT = 450_000;
const PREFERRED_QUALITIES = [0.6, 0.4];
const MINIMUM_QUALITY = 0.2;

/** Decodes the photo upright and scales it down to at most `MAX_PIXEL_COUNT`. */
async function renderImage(sourceUri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(sourceUri);
  try {
    const original = await context.renderAsync();
    const scale = Math.sqrt(MAX_PIXEL_COUNT / (original.width * original.height));
    if (scale >= 1) return original;

    context.resize({ width: Math.round(original.width * scale) });
    return await context.renderAsync().finally(() => original.release());
  } finally {
    context.release();
  }
}

async function saveJpeg(image: ImageRef, quality: number): Promise<File> {
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  return new File(uri);
}

/** Writes an upload-sized JPEG to the cache directory. */
export async function compressPhoto(sourceUri: string): Promise<File> {
  const image = await renderImage(sourceUri);
  try {
    for (const quality of PREFERRED_QUALITIES) {
      const file = await saveJpeg(image, quality);
      if (file.size <= TARGET_BYTE_COUNT) return file;
      file.delete();
    }
    return await saveJpeg(image, MINIMUM_QUALITY);
  } finally {
    image.release();
  }
}
