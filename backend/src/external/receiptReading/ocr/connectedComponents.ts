import { meanBy } from 'es-toolkit';
import type { Point } from './geometry';

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 16;

/** Flood fill: returns the indexes of the set pixels connected to `startIndex`, and clears them in `mask`. */
function takeComponent(mask: Float32Array, width: number, startIndex: number): number[] {
  const indexes: number[] = [];
  const visitPixel = (index: number): void => {
    if (mask[index] !== 1) return;
    mask[index] = 0;
    indexes.push(index);
  };

  visitPixel(startIndex);
  // The loop also reaches the indexes that it appends.
  for (const index of indexes) {
    if (index % width > 0) visitPixel(index - 1);
    if (index % width < width - 1) visitPixel(index + 1);
    visitPixel(index - width);
    visitPixel(index + width);
  }
  return indexes;
}

/** Groups the adjacent text pixels of a probability map. Each group is one run of text; specks are dropped. */
export function findConnectedComponents(probabilities: Float32Array, width: number): Point[][] {
  const mask = probabilities.map((probability) => Number(probability > MIN_PIXEL_PROBABILITY));
  const components: number[][] = [];
  for (let index = mask.indexOf(1); index !== -1; index = mask.indexOf(1, index)) {
    components.push(takeComponent(mask, width, index));
  }
  return components
    .filter((indexes) => indexes.length >= MIN_PIXEL_COUNT)
    .filter((indexes) => meanBy(indexes, (index) => probabilities[index] ?? 0) >= MIN_MEAN_PROBABILITY)
    .map((indexes) => indexes.map((index) => ({ x: index % width, y: Math.floor(index / width) })));
}
