import { groupBy, orderBy, sumBy, uniq } from 'es-toolkit';
import { collectEvidence, type Evidence, type EvidenceKind } from './evidence';
import type { PrintedAmount } from './printedAmounts';

/** A possible total with all the evidence for it. */
export interface Candidate {
  /** The magnitude. */
  cents: number;
  evidenceKinds: EvidenceKind[];
  score: number;
  /** That of the most legible evidence, 0 to 1. */
  digitConfidence: number;
  /** Undefined when the value was only calculated. */
  printedAmount: PrintedAmount | undefined;
}

const EVIDENCE_WEIGHTS: Record<EvidenceKind, number> = { label: 2, sum: 2, payment: 2, position: 1 };

function getDigitConfidence({ operands }: Evidence): number {
  return Math.min(...operands.map(({ line }) => line.digitConfidence));
}

/** Returns the possible totals, best first. */
export function rankCandidates(amounts: PrintedAmount[]): Candidate[] {
  const evidenceByCents = groupBy(collectEvidence(amounts), ({ cents }) => cents);
  const candidates = Object.entries(evidenceByCents).map(([key, evidence]) => {
    const cents = Number(key);
    const evidenceKinds = uniq(evidence.map(({ kind }) => kind));
    return {
      cents,
      evidenceKinds,
      score: sumBy(evidenceKinds, (kind) => EVIDENCE_WEIGHTS[kind]),
      digitConfidence: Math.max(...evidence.map(getDigitConfidence)),
      printedAmount: evidence.flatMap(({ operands }) => operands).find((operand) => operand.cents === cents),
    };
  });
  return orderBy(candidates, ['score', 'digitConfidence'], ['desc', 'desc']);
}
