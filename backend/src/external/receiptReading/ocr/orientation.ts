import { meanBy, sortBy, sumBy } from 'es-toolkit';
import type { ReceiptReading } from '../../ReceiptReader';
import type { TextBox } from './geometry';
import type { GrayImage } from './grayImage';
import type { OcrModels } from './models';
import { recognizeBoxes, type RecognizedBox } from './recognition';
import { estimatePageAngle } from './skew';

export type RotationDegrees = ReceiptReading['rotationDegrees'];

const SAMPLE_BOX_COUNT = 5;
// About two words: enough to tell text from upside-down text, and quick to read.
const SAMPLE_ASPECT_RATIO = 6;
// Upside-down text does not read this well, so the opposite direction need not be tried.
const MIN_CONCLUSIVE_CONFIDENCE = 0.93;

function measureLegibility(boxes: RecognizedBox[]): number {
  return sumBy(boxes, ({ text, confidence }) => text.length * confidence ** 4);
}

/** Returns `boxes`, turned by half a turn if they read better that way. */
async function orientBoxes(models: OcrModels, image: GrayImage, boxes: TextBox[]): Promise<TextBox[]> {
  const forwardBoxes = await recognizeBoxes(models, image, boxes);
  if (meanBy(forwardBoxes, ({ confidence }) => confidence) >= MIN_CONCLUSIVE_CONFIDENCE) return forwardBoxes;

  const turnedBoxes = boxes.map((box) => ({ ...box, angle: box.angle + Math.PI }));
  const reversedBoxes = await recognizeBoxes(models, image, turnedBoxes);
  return measureLegibility(reversedBoxes) > measureLegibility(forwardBoxes) ? reversedBoxes : forwardBoxes;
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
  const legibleSamples = await orientBoxes(models, image, samples);

  const isSideways = Math.abs(estimatePageAngle(boxes)) > Math.PI / 4;
  if (isSideways) return sumBy(legibleSamples, (box) => Math.sin(box.angle)) < 0 ? 90 : 270;
  return sumBy(legibleSamples, (box) => Math.cos(box.angle)) < 0 ? 180 : 0;
}
