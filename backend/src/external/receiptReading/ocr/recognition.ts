import { clamp, median } from 'es-toolkit';
import type { RecognizedText } from '../textLine';
import { decodeText } from './ctcDecoding';
import type { TextBox } from './geometry';
import { cropBox, type GrayImage } from './grayImage';
import { runModel, type OcrModels } from './models';

export type RecognizedBox = TextBox & RecognizedText;

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 16;
const MAX_INPUT_WIDTH = 1280;
const MAX_WIDENING_FACTOR = 1.4;

/** Totals are often printed at double height, and such narrow characters merge unless they are widened. */
function calculateInputWidth(box: TextBox, typicalHeight: number): number {
  const wideningFactor = clamp(box.height / typicalHeight, 1, MAX_WIDENING_FACTOR);
  return clamp(Math.round((wideningFactor * INPUT_HEIGHT * box.width) / box.height), MIN_INPUT_WIDTH, MAX_INPUT_WIDTH);
}

/** Reads the text in each box. Boxes run one at a time, because a batch would pad each to the widest. */
export async function recognizeBoxes(models: OcrModels, image: GrayImage, boxes: TextBox[]): Promise<RecognizedBox[]> {
  const typicalHeight = median(boxes.map(({ height }) => height));
  const recognizedBoxes: RecognizedBox[] = [];
  for (const box of boxes) {
    const width = calculateInputWidth(box, typicalHeight);
    const probabilities = await runModel(models.recognizer, cropBox(image, box, { width, height: INPUT_HEIGHT }));
    recognizedBoxes.push({ ...box, ...decodeText(probabilities, models.alphabet) });
  }
  return recognizedBoxes;
}
