import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { getBoxPoint, rotatePoint, type Size, type TextBox } from './geometry';

/** One byte a pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

const MAX_SIDE_PIXELS = 3200;

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

async function renderImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

function createPipeline({ pixels, width, height }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

export function decodeImage(jpeg: Uint8Array): Promise<GrayImage> {
  return renderImage(sharp(jpeg).resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true }));
}

export function resizeImage(image: GrayImage, size: Size): Promise<GrayImage> {
  return renderImage(createPipeline(image).resize({ ...size, fit: 'fill' }));
}

export function rotateImage(image: GrayImage, clockwiseDegrees: number): Promise<GrayImage> {
  return renderImage(createPipeline(image).rotate(clockwiseDegrees));
}

function interpolateValues(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

/** Bilinear interpolation. Coordinates outside the image take the nearest edge pixel. */
function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const column = clamp(x - 0.5, 0, width - 1);
  const row = clamp(y - 0.5, 0, height - 1);
  const left = Math.floor(column);
  const right = Math.ceil(column);
  const topOffset = Math.floor(row) * width;
  const bottomOffset = Math.ceil(row) * width;
  const upper = interpolateValues(pixels[topOffset + left] ?? 0, pixels[topOffset + right] ?? 0, column - left);
  const lower = interpolateValues(pixels[bottomOffset + left] ?? 0, pixels[bottomOffset + right] ?? 0, column - left);
  return interpolateValues(upper, lower, row - Math.floor(row));
}

/** Cuts out a rotated box as a level image of the given size. */
export function cropBox(image: GrayImage, box: TextBox, { width, height }: Size): GrayImage {
  const columnStep = rotatePoint({ x: box.width / width, y: 0 }, box.angle);
  const pixels = new Uint8Array(width * height);
  for (let row = 0; row < height; row++) {
    const start = getBoxPoint(box, {
      x: (0.5 / width - 0.5) * box.width,
      y: ((row + 0.5) / height - 0.5) * box.height,
    });
    for (let column = 0; column < width; column++) {
      const value = samplePixel(image, start.x + column * columnStep.x, start.y + column * columnStep.y);
      pixels[row * width + column] = Math.round(value);
    }
  }
  return { pixels, width, height };
}
