import { sortBy, sumBy } from 'es-toolkit';
import type { ReceiptReading } from '../../ReceiptReader';
import type { TextBox } from './geometry';
import type { GrayImage } from './grayImage';
import type { OcrModels } from './models';
import { recognizeBoxes } from './recognition';
import { estimatePageAngle } from './skew';

export type RotationDegrees = ReceiptReading['rotationDegrees'];

const SAMPLE_BOX_COUNT = 5;
// About two words: enough to tell text from upside-down text, and quick to read.
const SAMPLE_ASPECT_RATIO = 6;

async function measureLegibility(models: OcrModels, image: GrayImage, boxes: TextBox[]): Promise<number> {
  const recognizedBoxes = await recognizeBoxes(models, image, boxes);
  return sumBy(recognizedBoxes, ({ text, confidence }) => text.length * confidence ** 4);
}

/**
 * Returns the clockwise rotation that makes the text upright. The boxes' shape gives the axis of the text;
 * reading a few of them in both directions tells which end is the start.
 */
export async function detectRotation(models: OcrModels, image: GrayImage, boxes: TextBox[]): Promise<RotationDegrees> {
  const samples = sortBy(boxes, [(box) => Math.abs(box.width / box.height - SAMPLE_ASPECT_RATIO)]).slice(
    0,
    SAMPLE_BOX_COUNT,
  );
  const reversedSamples = samples.map((box) => ({ ...box, angle: box.angle + Math.PI }));
  const isReversed =
    (await measureLegibility(models, image, reversedSamples)) > (await measureLegibility(models, image, samples));
  const legibleSamples = isReversed ? reversedSamples : samples;

  const isSideways = Math.abs(estimatePageAngle(boxes)) > Math.PI / 4;
  if (isSideways) return sumBy(legibleSamples, (box) => Math.sin(box.angle)) < 0 ? 90 : 270;
  return sumBy(legibleSamples, (box) => Math.cos(box.angle)) < 0 ? 180 : 0;
}
