import { mapValues } from 'es-toolkit';
import { fitTextBoxes } from './boxFitting';
import { findConnectedComponents } from './connectedComponents';
import { getBoxPoint, type Point, type Size, type TextBox } from './geometry';
import { cropBox, resizeImage, type GrayImage } from './grayImage';
import { runModel, type OcrModels } from './models';

interface DetectionOptions {
  area?: TextBox;
  /** The probability above which a pixel is text. */
  threshold?: number;
}

const DEFAULT_THRESHOLD = 0.3;
// A budget for the area, not the longer side, keeps the text of a long, narrow receipt legible.
const INPUT_PIXEL_COUNT = 960 * 720;
const MAX_UPSCALE_FACTOR = 3;
const INPUT_SIDE_MULTIPLE = 32;

function getImageBox({ width, height }: Size): TextBox {
  return { x: width / 2, y: height / 2, width, height, angle: 0 };
}

function calculateInputSize({ width, height }: Size): Size {
  const scale = Math.min(Math.sqrt(INPUT_PIXEL_COUNT / (width * height)), MAX_UPSCALE_FACTOR);
  const scaleSide = (side: number): number =>
    Math.max(Math.round((side * scale) / INPUT_SIDE_MULTIPLE), 1) * INPUT_SIDE_MULTIPLE;
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Resizes before cropping, because `cropBox` alone would skip pixels of a large photo and break thin strokes. */
async function createInput(image: GrayImage, area: TextBox): Promise<GrayImage> {
  const inputSize = calculateInputSize(area);
  const scale = Math.min(inputSize.width / area.width, inputSize.height / area.height);
  if (scale >= 1) return cropBox(image, area, inputSize);

  const resizedImage = await resizeImage(image, {
    width: Math.ceil(image.width * scale),
    height: Math.ceil(image.height * scale),
  });
  const resizedArea = { ...mapValues(area, (length) => length * scale), angle: area.angle };
  return cropBox(resizedImage, resizedArea, inputSize);
}

/** Finds the text within `area`. The model gives each pixel's probability of lying in the core of a run of text. */
export async function detectTextBoxes(
  models: OcrModels,
  image: GrayImage,
  { area = getImageBox(image), threshold = DEFAULT_THRESHOLD }: DetectionOptions = {},
): Promise<TextBox[]> {
  const input = await createInput(image, area);
  const components = findConnectedComponents(await runModel(models.detector, input), input.width, threshold);
  const toImagePoint = ({ x, y }: Point): Point =>
    getBoxPoint(area, {
      x: ((x + 0.5) / input.width - 0.5) * area.width,
      y: ((y + 0.5) / input.height - 0.5) * area.height,
    });
  return fitTextBoxes(components.map((points) => points.map(toImagePoint)));
}
