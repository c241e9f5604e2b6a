import { sumBy } from 'es-toolkit/math';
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
  return sumBy(lines, calculateLineCents);
}
