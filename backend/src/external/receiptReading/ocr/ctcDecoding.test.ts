import { expect, it } from 'vitest';
import { createAlphabet, decodeText } from './ctcDecoding';

const DICTIONARY = ['A', '1', '：', '一'];
const CLASSES = ['_', ...DICTIONARY, ' '];

/** Each step maps a class to its probability; "_" is the blank. */
function decodeSteps(steps: Record<string, number>[]) {
  const probabilities = Float32Array.from(steps.flatMap((step) => CLASSES.map((name) => step[name] ?? 0)));
  return decodeText(probabilities, createAlphabet(DICTIONARY));
}

it.each([
  ['collapses a character that spans several steps', 'AA11', 'A1'],
  ['keeps a repeat that a blank separates', '1_1', '11'],
  ['separates words at a space', 'A 1', 'A 1'],
  ['converts a full-width character to ASCII', 'A：', 'A:'],
])('%s', (_name, classes, expectedText) => {
  expect(decodeSteps([...classes].map((name) => ({ [name]: 1 }))).text).toBe(expectedText);
});

it('passes over a likelier character that is not ASCII', () => {
  expect(decodeSteps([{ 一: 0.75, 1: 0.25 }]).text).toBe('1');
});

it('reports the confidence of the least certain digit', () => {
  expect(decodeSteps([{ 1: 0.75 }, { A: 0.5 }, { 1: 1 }]).digitConfidence).toBe(0.75);
});
