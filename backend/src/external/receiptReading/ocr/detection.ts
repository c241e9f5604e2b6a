import { findConnectedComponents } from './connectedComponents';
import type { Size, TextBox } from './geometry';
import { resizeImage, type GrayImage } from './grayImage';
import { runModel, type OcrModels } from './models';
import { fitTextBoxes } from './boxFitting';

// A budget for the area, not the longer side, keeps the text of a long, narrow receipt legible.
const INPUT_PIXEL_COUNT = 960 * 720;
const MAX_UPSCALE_FACTOR = 3;
const INPUT_SIDE_MULTIPLE = 32;

function calculateInputSize({ width, height }: Size): Size {
  const scale = Math.min(Math.sqrt(INPUT_PIXEL_COUNT / (width * height)), MAX_UPSCALE_FACTOR);
  const scaleSide = (side: number): number =>
    Math.max(Math.round((side * scale) / INPUT_SIDE_MULTIPLE), 1) * INPUT_SIDE_MULTIPLE;
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Finds where the text is. The model gives each pixel's probability of lying in the core of a run of text. */
export async function detectTextBoxes(models: OcrModels, image: GrayImage): Promise<TextBox[]> {
  const input = await resizeImage(image, calculateInputSize(image));
  const components = findConnectedComponents(await runModel(models.detector, input), input.width);
  const scaleX = image.width / input.width;
  const scaleY = image.height / input.height;
  return fitTextBoxes(
    components.map((points) => points.map(({ x, y }) => ({ x: (x + 0.5) * scaleX, y: (y + 0.5) * scaleY }))),
  );
}
