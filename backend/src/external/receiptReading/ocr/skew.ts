import { sumBy } from 'es-toolkit';
import type { Point, TextBox } from './geometry';

// The long axis of a shorter box, such as a single digit, says nothing about the reading direction.
const MIN_ELONGATED_ASPECT_RATIO = 4;
const MAX_DEVIATION_RADIANS = Math.PI / 9;

function isElongated(box: TextBox): boolean {
  return box.width >= MIN_ELONGATED_ASPECT_RATIO * box.height;
}

/** An axis is the same after half a turn, so the angles are doubled for averaging. */
function averageAxes(boxes: TextBox[], getWeight: (box: TextBox) => number): number {
  const sine = sumBy(boxes, (box) => getWeight(box) * Math.sin(2 * box.angle));
  const cosine = sumBy(boxes, (box) => getWeight(box) * Math.cos(2 * box.angle));
  return Math.atan2(sine, cosine) / 2;
}

/** Of the two directions along an axis, returns the one nearer to `referenceAngle`. */
function alignAxis(angle: number, referenceAngle: number): number {
  return angle - Math.round((angle - referenceAngle) / Math.PI) * Math.PI;
}

/** Returns the axis along which most text runs, from -π/2 to π/2. */
export function estimatePageAngle(boxes: TextBox[]): number {
  return averageAxes(boxes, (box) => Math.max(box.width - box.height, 0));
}

/** Curled paper and perspective tilt each part of a receipt differently, so the long boxes near `point` decide. */
export function estimateLocalAngle(boxes: TextBox[], point: Point, pageAngle: number): number {
  const referenceBoxes = boxes.filter(
    (box) => isElongated(box) && Math.abs(alignAxis(box.angle, pageAngle) - pageAngle) < MAX_DEVIATION_RADIANS,
  );
  if (referenceBoxes.length === 0) return pageAngle;

  const getWeight = (box: TextBox): number =>
    (box.width / (Math.hypot(box.x - point.x, box.y - point.y) + 2 * box.height + 1)) ** 3;
  return alignAxis(averageAxes(referenceBoxes, getWeight), pageAngle);
}
