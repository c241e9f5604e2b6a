import { expect, it } from 'vitest';
import { rotatePoint } from './geometry';
import { groupLines } from './lineGrouping';
import type { RecognizedBox } from './recognition';

const IMAGE_SIZE = { width: 640, height: 640 };

function createBox(text: string, x: number, y: number): RecognizedBox {
  return { text, x, y, width: 80, height: 20, angle: 0, confidence: 1, digitConfidence: 1 };
}

function listTexts(boxes: RecognizedBox[]): string[] {
  return groupLines(boxes, IMAGE_SIZE).map(({ text }) => text);
}

const BOXES = [
  createBox('84.37', 500, 130),
  createBox('TAX', 100, 100),
  createBox('TOTAL', 100, 130),
  createBox('6.25', 500, 100),
];

it('orders boxes from left to right and top to bottom', () => {
  expect(listTexts(BOXES)).toEqual(['TAX 6.25', 'TOTAL 84.37']);
});

it('keeps each amount with its label on a tilted receipt', () => {
  const tiltedBoxes = BOXES.map((box) => ({ ...box, ...rotatePoint(box, 0.08), angle: 0.08 }));

  expect(listTexts(tiltedBoxes)).toEqual(['TAX 6.25', 'TOTAL 84.37']);
});

it('joins an amount between two labels to the nearer one only', () => {
  const boxes = [createBox('TAX', 100, 100), createBox('TOTAL', 100, 120), createBox('84.37', 500, 111)];

  expect(listTexts(boxes)).toEqual(['TAX', 'TOTAL 84.37']);
});

it("gives a line's region in fractions of the image", () => {
  const [line] = groupLines([createBox('TOTAL', 200, 330), createBox('84.37', 440, 330)], IMAGE_SIZE);

  expect(line?.region).toEqual({ left: 0.25, top: 0.5, width: 0.5, height: 0.03125 });
});
