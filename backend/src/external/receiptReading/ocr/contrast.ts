import { clamp, range } from 'es-toolkit';

// A prime, so that the samples do not fall on the same few columns.
const SAMPLE_STRIDE = 7;
const OUTLIER_FRACTION = 0.003;
// Limits the gain, so that the noise of blank paper does not become ink.
const MIN_LEVEL_RANGE = 42;

/**
 * Maps the darkest ink to -1 and the brightest paper to 1, the range that the models expect.
 * This also restores faded thermal print and dim photos.
 */
export function normalizeContrast(pixels: Uint8Array): Float32Array {
  const samples = new Uint8Array(range(0, pixels.length, SAMPLE_STRIDE).map((index) => pixels[index] ?? 0)).sort();
  const outlierCount = Math.floor(samples.length * OUTLIER_FRACTION);
  const black = samples.at(outlierCount) ?? 0;
  const white = samples.at(-1 - outlierCount) ?? 255;
  const gain = 2 / Math.max(white - black, MIN_LEVEL_RANGE);

  const values = new Float32Array(pixels.length);
  for (let index = 0; index < pixels.length; index++) {
    values[index] = clamp(1 - (white - (pixels[index] ?? 0)) * gain, -1, 1);
  }
  return values;
}
