import { detectTextBoxes } from './detection';
import { enclosePoints, listCorners, type TextBox } from './geometry';
import { decodeImage, rotateImage, type GrayImage } from './grayImage';
import type { OcrModels } from './models';
import { detectRotation, type RotationDegrees } from './orientation';
import { recognizeBoxes, type RecognizedBox } from './recognition';
import { estimatePageAngle } from './skew';

export interface Page {
  /** The photo, turned upright by `rotationDegrees`. */
  image: GrayImage;
  rotationDegrees: RotationDegrees;
  boxes: RecognizedBox[];
}

const MIN_BOX_CONFIDENCE = 0.5;
// Leaves room for text that the first detection missed, such as the column of amounts.
const TEXT_AREA_MARGIN_FACTOR = 1.25;
// Stricter than the first detection, to separate lines that are printed with no space between them.
const REREAD_THRESHOLD = 0.6;

async function readLegibleBoxes(models: OcrModels, image: GrayImage, boxes: TextBox[]): Promise<RecognizedBox[]> {
  const recognizedBoxes = await recognizeBoxes(models, image, boxes);
  return recognizedBoxes.filter((box) => box.confidence >= MIN_BOX_CONFIDENCE);
}

export async function readPage(models: OcrModels, jpeg: Uint8Array): Promise<Page> {
  let image = await decodeImage(jpeg);
  let boxes = await detectTextBoxes(models, image);

  const rotationDegrees = await detectRotation(models, image, boxes);
  if (rotationDegrees !== 0) {
    // The detector separates lines better when they are upright.
    image = await rotateImage(image, rotationDegrees);
    boxes = await detectTextBoxes(models, image);
  }
  return { image, rotationDegrees, boxes: await readLegibleBoxes(models, image, boxes) };
}

/** Reads `page` again with the detector zoomed in on its text and level with it, for a small or tilted receipt. */
export async function rereadTextArea(models: OcrModels, page: Page): Promise<Page> {
  if (page.boxes.length === 0) return page;

  const textArea = enclosePoints(page.boxes.flatMap(listCorners), estimatePageAngle(page.boxes));
  const area = {
    ...textArea,
    width: textArea.width * TEXT_AREA_MARGIN_FACTOR,
    height: textArea.height * TEXT_AREA_MARGIN_FACTOR,
  };
  const boxes = await detectTextBoxes(models, page.image, { area, threshold: REREAD_THRESHOLD });
  return { ...page, boxes: await readLegibleBoxes(models, page.image, boxes) };
}
