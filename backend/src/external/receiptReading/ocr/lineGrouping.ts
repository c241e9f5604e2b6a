import { clamp, meanBy, sortBy, sumBy, uniq } from 'es-toolkit';
import type { ImageRegion } from '../../ReceiptReader';
import type { TextLine } from '../textLine';
import { enclosePoints, listCorners, measureSpacing, rotatePoint, type Size, type TextBox } from './geometry';
import type { RecognizedBox } from './recognition';
import { estimatePageAngle } from './skew';

// All three are relative to the text height.
const MAX_VERTICAL_OFFSET = 0.6;
const MAX_HORIZONTAL_OVERLAP = 1;
const GAP_COST = 0.01;

function isStacked(first: TextBox, second: TextBox): boolean {
  return measureSpacing(first, second).gap < -MAX_HORIZONTAL_OVERLAP;
}

/** Joins the best-aligned pairs first, and never puts two boxes that lie above each other into one row. */
function groupRows(boxes: RecognizedBox[]): RecognizedBox[][] {
  const alignedPairs = boxes
    .flatMap((first, index) =>
      boxes.slice(index + 1).map((second) => ({ first, second, ...measureSpacing(first, second) })),
    )
    .filter((pair) => pair.verticalOffset < MAX_VERTICAL_OFFSET);

  const rowsByBox = new Map(boxes.map((box) => [box, [box]]));
  for (const { first, second } of sortBy(alignedPairs, [(pair) => pair.verticalOffset + GAP_COST * pair.gap])) {
    const firstRow = rowsByBox.get(first) ?? [];
    const secondRow = rowsByBox.get(second) ?? [];
    if (firstRow === secondRow || firstRow.some((box) => secondRow.some((other) => isStacked(box, other)))) continue;

    const mergedRow = [...firstRow, ...secondRow];
    for (const box of mergedRow) rowsByBox.set(box, mergedRow);
  }
  return uniq([...rowsByBox.values()]);
}

function calculateRegion(row: TextBox[], imageSize: Size): ImageRegion {
  const { x, y, width, height } = enclosePoints(
    row.flatMap(listCorners).map((corner) => ({
      x: clamp(corner.x / imageSize.width, 0, 1),
      y: clamp(corner.y / imageSize.height, 0, 1),
    })),
    0,
  );
  return { left: Math.max(x - width / 2, 0), top: Math.max(y - height / 2, 0), width, height };
}

/** Joins the boxes of each printed row, such as a label and its amount, and returns the rows from top to bottom. */
export function groupLines(boxes: RecognizedBox[], imageSize: Size): TextLine[] {
  const pageAngle = estimatePageAngle(boxes);
  const rows = sortBy(groupRows(boxes), [(row) => meanBy(row, (box) => rotatePoint(box, -pageAngle).y)]);
  return rows.map((row) => {
    const rowWidth = sumBy(row, (box) => box.width);
    return {
      text: sortBy(row, ['x'])
        .map((box) => box.text)
        .join(' '),
      confidence: sumBy(row, (box) => box.confidence * box.width) / rowWidth,
      digitConfidence: Math.min(...row.map((box) => box.digitConfidence)),
      fontSize: sumBy(row, (box) => box.height * box.width) / rowWidth,
      region: calculateRegion(row, imageSize),
    };
  });
}
