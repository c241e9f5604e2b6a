import { clamp } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';
import { rotatePoint, type Size, type TextBox } from './geometry';

/** One byte a pixel, row by row. */
export interface GrayImage extends Size {
  pixels: Uint8Array;
}

const MAX_SIDE_PIXELS = 3200;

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

/** Bilinear interpolation. Coordinates outside the image take the nearest edge pixel. */
function samplePixel({ pixels, width, height }: GrayImage, x: number, y: number): number {
  const column = clamp(x - 0.5, 0, width - 1);
  const row = clamp(y - 0.5, 0, height - 1);
  const rightWeight = column - Math.floor(column);
  const lowerWeight = row - Math.floor(row);
  const index = Math.floor(row) * width + Math.floor(column);
  const upper = (pixels[index] ?? 0) * (1 - rightWeight) + (pixels[index + 1] ?? 0) * rightWeight;
  const lower = (pixels[index + width] ?? 0) * (1 - rightWeight) + (pixels[index + width + 1] ?? 0) * rightWeight;
  return upper * (1 - lowerWeight) + lower * lowerWeight;
}

/** Cuts out a rotated box as a level image of `size`. */
export function cropBox(image: GrayImage, box: TextBox, { width, height }: Size): GrayImage {
  const columnStep = rotatePoint({ x: box.width / width, y: 0 }, box.angle);
  const rowStep = rotatePoint({ x: 0, y: box.height / height }, box.angle);
  const pixels = new Uint8Array(width * height).map((_, index) => {
    const column = (index % width) - (width - 1) / 2;
    const row = Math.floor(index / width) - (height - 1) / 2;
    const x = box.x + column * columnStep.x + row * rowStep.x;
    const y = box.y + column * columnStep.y + row * rowStep.y;
    return Math.round(samplePixel(image, x, y));
  });
  return { pixels, width, height };
}
