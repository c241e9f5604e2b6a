import { Semaphore } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { ApiError, ValidationError } from '../../errors';
import { transcodeHeic } from './transcodeHeic';

const MAX_MEGAPIXELS = 65;
const MAX_PIXEL_COUNT = MAX_MEGAPIXELS * 1_000_000;

// Checking the signature keeps uploads away from sharp's other loaders, such as SVG.
const SIGNATURE_LENGTH = 12;
const JPEG_PNG_OR_WEBP_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC_SIGNATURE = /^.{4}ftyp(heic|heix|hevc|hevx|mif1|msf1)/s;

/** sharp shares libuv's four threads with file access, compression and password hashing. */
const conversionSlots = new Semaphore(2);
// No image is converted twice, so libvips's cache would only hold memory.
sharp.cache(false);

export interface EncodedImage {
  content: Buffer;
  width: number;
  height: number;
}

function createPixelLimitError(): ApiError {
  return new ValidationError('image_too_many_pixels', `image must not exceed ${MAX_MEGAPIXELS} megapixels`, {
    maxMegapixels: MAX_MEGAPIXELS,
  });
}

async function openImage(content: Buffer): Promise<Sharp> {
  const signature = content.toString('latin1', 0, SIGNATURE_LENGTH);
  if (HEIC_SIGNATURE.test(signature)) {
    const jpeg = await transcodeHeic({ heic: content, maxPixelCount: MAX_PIXEL_COUNT });
    if (!jpeg) throw createPixelLimitError();
    return sharp(jpeg);
  }
  if (!JPEG_PNG_OR_WEBP_SIGNATURE.test(signature)) {
    throw new ApiError(415, 'image_unsupported', 'image must be a JPEG, PNG, WebP or HEIC file');
  }

  // Some phone cameras write JPEGs that decode with warnings.
  const image = sharp(content, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { width, height } = await image.metadata();
  if (width * height > MAX_PIXEL_COUNT) throw createPixelLimitError();
  return image;
}

/**
 * Decodes a JPEG, PNG, WebP or HEIC file, turns it upright and drops its metadata.
 * `configureOutput` sets the size and format. Any other content is refused with a 4xx ApiError.
 */
export async function convertImage(content: Buffer, configureOutput: (image: Sharp) => Sharp): Promise<EncodedImage> {
  await conversionSlots.acquire();
  try {
    const { data, info } = await configureOutput(await openImage(content)).toBuffer({ resolveWithObject: true });
    return { content: data, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw new ValidationError('image_corrupt', `image cannot be decoded (${String(error)})`);
  } finally {
    conversionSlots.release();
  }
}
