import type { TextLine } from '../textLine';
import { detectTextBoxes } from './detection';
import { decodeImage, rotateImage } from './grayImage';
import { groupLines } from './lineGrouping';
import type { OcrModels } from './models';
import { detectRotation, type RotationDegrees } from './orientation';
import { recognizeBoxes } from './recognition';

export interface Page {
  lines: TextLine[];
  rotationDegrees: RotationDegrees;
}

const MIN_BOX_CONFIDENCE = 0.5;

/** The whole OCR pipeline: a JPEG in, its text lines out. */
export async function readPage(models: OcrModels, jpeg: Uint8Array): Promise<Page> {
  let image = await decodeImage(jpeg);
  let boxes = await detectTextBoxes(models, image);

  const rotationDegrees = await detectRotation(models, image, boxes);
  if (rotationDegrees !== 0) {
    // The detector separates lines better when they are upright.
    image = await rotateImage(image, rotationDegrees);
    boxes = await detectTextBoxes(models, image);
  }

  const recognizedBoxes = await recognizeBoxes(models, image, boxes);
  const legibleBoxes = recognizedBoxes.filter((box) => box.confidence >= MIN_BOX_CONFIDENCE);
  return { lines: groupLines(legibleBoxes, image), rotationDegrees };
}
