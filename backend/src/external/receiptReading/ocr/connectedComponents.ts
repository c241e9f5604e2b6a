import { meanBy } from 'es-toolkit';
import type { Point } from './geometry';

const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 16;
// Bounds the time spent on a photo of something else, such as a newspaper.
const MAX_COMPONENT_COUNT = 500;

/** Flood fill: returns the indexes of the set pixels connected to `startIndex`, and clears them in `mask`. */
function takeComponent(mask: Uint8Array, width: number, startIndex: number): number[] {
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

/** Groups adjacent pixels whose probability exceeds `threshold`. Each group is one run of text; the largest is first. */
export function findConnectedComponents(probabilities: Float32Array, width: number, threshold: number): Point[][] {
  const mask = new Uint8Array(probabilities.length);
  for (let index = 0; index < mask.length; index++) {
    mask[index] = (probabilities[index] ?? 0) > threshold ? 1 : 0;
  }

  const components: number[][] = [];
  for (let index = mask.indexOf(1); index !== -1; index = mask.indexOf(1, index)) {
    components.push(takeComponent(mask, width, index));
  }
  return components
    .filter((indexes) => indexes.length >= MIN_PIXEL_COUNT)
    .filter((indexes) => meanBy(indexes, (index) => probabilities[index] ?? 0) >= MIN_MEAN_PROBABILITY)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_COMPONENT_COUNT)
    .map((indexes) => indexes.map((index) => ({ x: index % width, y: Math.floor(index / width) })));
}
