/** Pixel coordinates: x grows to the right and y downward, so positive angles turn clockwise. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A rotated rectangle around a run of text. `x` and `y` are its center, and `width` lies along the text. */
export interface TextBox extends Point, Size {
  /** The reading direction in radians; 0 is left to right. */
  angle: number;
}

/** Rotates `point` about the origin. */
export function rotatePoint({ x, y }: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the smallest box at `angle` that contains all `points`. */
export function enclosePoints(points: Point[], angle: number): TextBox {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = rotatePoint(point, -angle);
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...center, width: right - left, height: bottom - top, angle };
}

/** Returns the point at `offset` from the box's center, measured along the box's own axes. */
export function getBoxPoint(box: TextBox, offset: Point): Point {
  const { x, y } = rotatePoint(offset, box.angle);
  return { x: box.x + x, y: box.y + y };
}

export function listCorners(box: TextBox): Point[] {
  return [-box.width / 2, box.width / 2].flatMap((x) =>
    [-box.height / 2, box.height / 2].map((y) => getBoxPoint(box, { x, y })),
  );
}

/** Measures along the boxes' own reading direction, which cancels skew. Both results are in text heights. */
export function measureSpacing(first: TextBox, second: TextBox): { gap: number; verticalOffset: number } {
  const offset = rotatePoint({ x: second.x - first.x, y: second.y - first.y }, -(first.angle + second.angle) / 2);
  const textHeight = (first.height + second.height) / 2;
  return {
    gap: (Math.abs(offset.x) - (first.width + second.width) / 2) / textHeight,
    verticalOffset: Math.abs(offset.y) / textHeight,
  };
}
