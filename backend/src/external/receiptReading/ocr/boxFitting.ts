import { meanBy, partition, sumBy } from 'es-toolkit';
import { enclosePoints, listCorners, measureSpacing, type Point, type TextBox } from './geometry';
import { estimateLocalAngle, estimatePageAngle } from './skew';

const EXPANSION_RATIO = 1.7;
/** In text heights. */
const MAX_MERGED_VERTICAL_OFFSET = 0.25;

/** Returns the direction in which `points` spread the most. */
function calculatePrincipalAxis(points: Point[]): number {
  const centerX = meanBy(points, ({ x }) => x);
  const centerY = meanBy(points, ({ y }) => y);
  const covariance = sumBy(points, ({ x, y }) => (x - centerX) * (y - centerY));
  const varianceDifference = sumBy(points, ({ x, y }) => (x - centerX) ** 2 - (y - centerY) ** 2);
  return Math.atan2(2 * covariance, varianceDifference) / 2;
}

/** The detector marks text shrunk by a margin proportional to area / perimeter, which keeps adjacent lines apart. */
function expandBox(box: TextBox): TextBox {
  const margin = (EXPANSION_RATIO * box.width * box.height) / (2 * (box.width + box.height));
  return { ...box, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

function isOverlapping(first: TextBox, second: TextBox): boolean {
  const { gap, verticalOffset } = measureSpacing(first, second);
  const isSimilarHeight = Math.max(first.height, second.height) < 1.5 * Math.min(first.height, second.height);
  return gap < 0 && verticalOffset < MAX_MERGED_VERTICAL_OFFSET && isSimilarHeight;
}

/** The detector may split an amount at its decimal point; read apart, both halves would repeat the overlap. */
function mergeOverlappingBoxes(boxes: TextBox[]): TextBox[] {
  let mergedBoxes: TextBox[] = [];
  for (const box of boxes) {
    const [overlappingBoxes, otherBoxes] = partition(mergedBoxes, (other) => isOverlapping(box, other));
    mergedBoxes = [...otherBoxes, enclosePoints([box, ...overlappingBoxes].flatMap(listCorners), box.angle)];
  }
  return mergedBoxes;
}

/** Fits a box to each group of text pixels, tilted like the text around it. */
export function fitTextBoxes(components: Point[][]): TextBox[] {
  const roughBoxes = components.map((points) => enclosePoints(points, calculatePrincipalAxis(points)));
  const pageAngle = estimatePageAngle(roughBoxes);
  const boxes = components
    .map((points) => enclosePoints(points, estimateLocalAngle(roughBoxes, enclosePoints(points, 0), pageAngle)))
    .filter((box) => Math.min(box.width, box.height) >= 0.5);
  return mergeOverlappingBoxes(boxes.map(expandBox));
}
