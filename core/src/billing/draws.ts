import { applyPercentage } from '../money';
import type { DrawInput } from '../schemas/invoiceInput';
import type { ProjectBilling } from '../schemas/projectBilling';

export type DrawSize = Pick<DrawInput, 'amountCents' | 'contractPct'>;
type DrawBasis = Pick<ProjectBilling, 'contractValueCents' | 'remainingCents' | 'percentageDrawCount'>;

/** Returns a draw's subtotal, or 0 while it has no size. A percentage that reaches 100% takes the remaining cents. */
export function calculateDrawCents({ amountCents, contractPct }: DrawSize, basis: DrawBasis): number {
  if (amountCents) return amountCents;
  if (!contractPct) return 0;

  const drawCents = applyPercentage(basis.contractValueCents, contractPct);
  // Each percentage draw, this one included, is rounded by at most half a cent.
  const maxRoundingErrorCents = (basis.percentageDrawCount + 1) / 2;
  const reachesContractValue = Math.abs(basis.remainingCents - drawCents) <= maxRoundingErrorCents;
  return reachesContractValue && basis.remainingCents > 0 ? basis.remainingCents : drawCents;
}
