import type { LocalDate } from '@finish-tally/core/calendar';

/** A rectangle in fractions (0 to 1) of the upright image's width and height. */
export interface ImageRegion {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ReceiptReading {
  /** Negative for a return. Null when no total was found or the best candidate is doubtful. */
  amountCents: number | null;
  /** True when the receipt's own arithmetic confirms `amountCents`. */
  isAmountVerified: boolean;
  /** The likely totals, best first, at most three. */
  candidateAmountsCents: number[];
  /** Where the total is printed. */
  amountRegion: ImageRegion | null;
  vendor: string | null;
  purchaseDate: LocalDate | null;
  /** 0 to 1. */
  ocrConfidence: number;
  /** The clockwise rotation that makes the text upright. */
  rotationDegrees: 0 | 90 | 180 | 270;
}

export interface ReceiptReader {
  /** `image` is a JPEG with its EXIF orientation applied. `knownVendors` are the company's past vendors. */
  readReceipt(image: Buffer, knownVendors: string[]): Promise<ReceiptReading>;
  close(): Promise<void>;
}
