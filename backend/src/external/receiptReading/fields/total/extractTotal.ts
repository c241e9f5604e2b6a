import type { ReceiptReading } from '../../../ReceiptReader';
import type { TextLine } from '../../textLine';
import { calculateEditDistance } from '../editDistance';
import { rankCandidates, type Candidate } from './candidates';
import { listPrintedAmounts } from './printedAmounts';
import { detectSign } from './returnDetection';

type TotalFields = Pick<
  ReceiptReading,
  'amountCents' | 'isAmountVerified' | 'candidateAmountsCents' | 'amountRegion' | 'ocrConfidence'
>;

type Certainty = 'verified' | 'plausible' | 'doubtful';

export const MAX_CANDIDATE_COUNT = 3;
const MIN_PLAUSIBLE_SCORE = 3;
const MIN_CLEAR_SCORE_MARGIN = 2;
const MIN_DIGIT_CONFIDENCE = 0.7;
const MIN_CONTESTED_DIGIT_CONFIDENCE = 0.9;
const CONFIDENCE_FACTORS: Record<Certainty, number> = { verified: 1, plausible: 0.7, doubtful: 0.3 };

const NO_TOTAL: TotalFields = {
  amountCents: null,
  isAmountVerified: false,
  candidateAmountsCents: [],
  amountRegion: null,
  ocrConfidence: 0,
};

/** Any two of the label, the sum and the payment rest on different digits, so one misread cannot produce both. */
function isConfirmed({ evidenceKinds }: Candidate): boolean {
  return evidenceKinds.filter((kind) => kind !== 'position').length >= 2;
}

function canOverrule(best: Candidate, rival: Candidate): boolean {
  if (rival.evidenceKinds.includes('label') || best.digitConfidence < MIN_CONTESTED_DIGIT_CONFIDENCE) return false;
  const differsByOneDigit = calculateEditDistance(String(best.cents), String(rival.cents)) === 1;
  return !differsByOneDigit || rival.digitConfidence < MIN_CONTESTED_DIGIT_CONFIDENCE;
}

/** A blurred "$" reads as a digit on every line, and the arithmetic then holds for the wrong amounts too. */
function mayIncludeDollarSign(best: Candidate, rival: Candidate): boolean {
  return best.digitConfidence < MIN_CONTESTED_DIGIT_CONFIDENCE && String(best.cents).slice(1) === String(rival.cents);
}

function assessCertainty(best: Candidate, rival: Candidate | undefined): Certainty {
  if (best.digitConfidence < MIN_DIGIT_CONFIDENCE || (rival && mayIncludeDollarSign(best, rival))) return 'doubtful';

  const scoreMargin = rival ? best.score - rival.score : best.score;
  if (isConfirmed(best) && scoreMargin > 0) return rival && isConfirmed(rival) ? 'plausible' : 'verified';
  // An unconfirmed total under a dollar has usually lost its leading digits.
  if (best.score < MIN_PLAUSIBLE_SCORE || best.cents < 100) return 'doubtful';
  return !rival || scoreMargin >= MIN_CLEAR_SCORE_MARGIN || canOverrule(best, rival) ? 'plausible' : 'doubtful';
}

/** A wrong amount is worse than a blank one, so a doubtful total is only offered as a candidate. */
export function extractTotal(lines: TextLine[]): TotalFields {
  const amounts = listPrintedAmounts(lines);
  const candidates = rankCandidates(amounts);
  const [best, rival] = candidates;
  const printedTotal = best?.printedAmount ?? amounts.find(({ role }) => role === 'total');
  const signedAmount = printedTotal ?? amounts.find(({ role }) => role === 'subtotal') ?? amounts[0];
  if (!best || !signedAmount) return NO_TOTAL;

  const certainty = assessCertainty(best, rival);
  const { sign, isCertain: isSignCertain } = detectSign(lines, amounts, signedAmount);
  return {
    amountCents: certainty === 'doubtful' ? null : sign * best.cents,
    isAmountVerified: certainty === 'verified' && isSignCertain,
    candidateAmountsCents: candidates.slice(0, MAX_CANDIDATE_COUNT).map(({ cents }) => sign * cents),
    amountRegion: printedTotal?.line.region ?? null,
    ocrConfidence: CONFIDENCE_FACTORS[certainty] * best.digitConfidence,
  };
}
