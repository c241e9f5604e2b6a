import { multiplyByQuantity } from './money';

interface PricedLine {
  quantity: number;
  unitPriceCents: number;
}

export function calculateLineCents({ quantity, unitPriceCents }: PricedLine): number {
  return multiplyByQuantity(unitPriceCents, quantity);
}

/** Each line is rounded first, so that the printed amounts add up to the printed total. */
export function calculateProposalTotalCents(lines: PricedLine[]): number {
  return lines.reduce((totalCents, line) => totalCents + calculateLineCents(line), 0);
}
