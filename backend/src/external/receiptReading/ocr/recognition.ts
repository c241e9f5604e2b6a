import { clamp } from 'es-toolkit';
import { decodeText, type RecognizedText } from './ctcDecoding';
import type { TextBox } from './geometry';
import { cropBox, type GrayImage } from './grayImage';
import { runModel, type OcrModels } from './models';

export type RecognizedBox = TextBox & RecognizedText;

const INPUT_HEIGHT = 48;
const MIN_INPUT_WIDTH = 16;
const MAX_INPUT_WIDTH = 1280;

/** Reads the text in each box. Boxes run one at a time, because a batch would pad each to the widest. */
export async function recognizeBoxes(models: OcrModels, image: GrayImage, boxes: TextBox[]): Promise<RecognizedBox[]> {
  const recognizedBoxes: RecognizedBox[] = [];
  for (const box of boxes) {
    const width = clamp(Math.round((INPUT_HEIGHT * box.width) / box.height), MIN_INPUT_WIDTH, MAX_INPUT_WIDTH);
    const probabilities = await runModel(models.recognizer, cropBox(image, box, { width, height: INPUT_HEIGHT }));
    recognizedBoxes.push({ ...box, ...decodeText(probabilities, models.alphabet) });
  }
  return recognizedBoxes;
}
