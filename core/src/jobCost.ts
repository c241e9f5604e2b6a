import { applyPercentage, calculatePercentage } from './money';

interface JobCostInput {
  contractValueCents: number;
  laborCostCents: number;
  materialsCostCents: number;
  laborBurdenPct: number;
}

interface JobMargin {
  laborBurdenCents: number;
  totalCostCents: number;
  marginCents: number;
  /** Null when the contract value is 0. */
  marginPct: number | null;
}

export function calculateMargin(input: JobCostInput): JobMargin {
  const laborBurdenCents = applyPercentage(input.laborCostCents, input.laborBurdenPct);
  const totalCostCents = input.laborCostCents + laborBurdenCents + input.materialsCostCents;
  const marginCents = input.contractValueCents - totalCostCents;
  const marginPct = calculatePercentage(marginCents, Math.abs(input.contractValueCents));
  return { laborBurdenCents, totalCostCents, marginCents, marginPct };
}
