import type { ImageRegion } from '../ReceiptReader';

/** One printed row of a receipt: what OCR produces and field extraction consumes. */
export interface TextLine {
  text: string;
  /** 0 to 1. */
  confidence: number;
  /** The mean height of the text, in pixels. */
  fontSize: number;
  region: ImageRegion;
}
