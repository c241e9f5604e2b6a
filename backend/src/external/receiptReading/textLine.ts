import type { ImageRegion } from '../ReceiptReader';

export interface RecognizedText {
  text: string;
  /** The mean probability of the characters, 0 to 1. */
  confidence: number;
  /** The probability of the least certain digit; 1 when there are no digits. */
  digitConfidence: number;
}

/** One printed row of a receipt: what OCR produces and field extraction consumes. */
export interface TextLine extends RecognizedText {
  /** The mean height of the text, in pixels. */
  fontSize: number;
  region: ImageRegion;
}
