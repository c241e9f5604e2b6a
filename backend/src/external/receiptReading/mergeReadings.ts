import { compact, uniq, zip } from 'es-toolkit';
import type { ReceiptReading } from '../ReceiptReader';
import { MAX_CANDIDATE_COUNT } from './fields/total/extractTotal';

/** Combines an unverified reading with a second one of the same photo. Two different unverified totals give none. */
export function mergeReadings(first: ReceiptReading, second: ReceiptReading): ReceiptReading {
  const isSecondBetter = second.isAmountVerified || second.ocrConfidence > first.ocrConfidence;
  const [better, worse] = isSecondBetter ? [second, first] : [first, second];
  const isContradicted =
    !better.isAmountVerified && worse.amountCents !== null && worse.amountCents !== better.amountCents;
  const candidateAmountsCents = uniq(compact(zip(better.candidateAmountsCents, worse.candidateAmountsCents).flat()));

  return {
    ...better,
    amountCents: isContradicted ? null : better.amountCents,
    ocrConfidence: isContradicted ? 0 : better.ocrConfidence,
    candidateAmountsCents: candidateAmountsCents.slice(0, MAX_CANDIDATE_COUNT),
    vendor: better.vendor ?? worse.vendor,
    purchaseDate: better.purchaseDate ?? worse.purchaseDate,
  };
}
