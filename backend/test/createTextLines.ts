import type { TextLine } from '../src/external/receiptReading/textLine';

/** A string is a line that OCR read with full confidence. */
export type LineInput = string | Partial<TextLine>;

export function createTextLines(inputs: LineInput[]): TextLine[] {
  return inputs.map((input, index) => ({
    text: '',
    confidence: 1,
    digitConfidence: 1,
    fontSize: 20,
    region: { left: 0, top: index / inputs.length, width: 1, height: 1 / inputs.length },
    ...(typeof input === 'string' ? { text: input } : input),
  }));
}
