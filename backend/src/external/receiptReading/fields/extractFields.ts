import type { ReceiptReading } from '../../ReceiptReader';
import type { TextLine } from '../textLine';

export type ReceiptFields = Omit<ReceiptReading, 'rotationDegrees'>;

function findAmount(lines: TextLine[], label: RegExp): { line: TextLine; cents: number } | undefined {
  return lines
    .filter((line) => label.test(line.text))
    .flatMap((line) => {
      const match = /\d[\d,]*\. ?\d\d/.exec(line.text);
      return match ? [{ line, cents: Number(match[0].replace(/\D/g, '')) }] : [];
    })[0];
}

export function extractFields(lines: TextLine[], knownVendors: string[]): ReceiptFields {
  const total = findAmount(lines, /^total/i);
  const subtotal = findAmount(lines, /^sub ?total/i);
  const tax = findAmount(lines, /tax/i);
  const header = lines[0]?.text ?? null;
  return {
    amountCents: total?.cents ?? null,
    isAmountVerified: subtotal !== undefined && tax !== undefined && subtotal.cents + tax.cents === total?.cents,
    candidateAmountsCents: total ? [total.cents] : [],
    amountRegion: total?.line.region ?? null,
    vendor: knownVendors.find((vendor) => vendor.toUpperCase() === header?.toUpperCase()) ?? header,
    purchaseDate: null,
    ocrConfidence: total?.line.confidence ?? 0,
  };
}
