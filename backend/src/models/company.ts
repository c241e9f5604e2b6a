import type { Company, PlanStatus } from '@finish-tally/core/schemas/company';

export interface CompanyRow extends Company {
  laborBurdenPct: number;
  logoKey: string | null;
  address: string | null;
  phone: string | null;
  licenseNumber: string | null;
  defaultTerms: string | null;
  paymentInstructions: string | null;
  nextProposalNumber: number;
  nextInvoiceNumber: number;
  createdAt: string;
}

declare module 'knex/types/tables' {
  interface Tables {
    companies: CompanyRow;
  }
}

/** A trial lapses by the clock alone, so its stored status can still be `trial`. */
export function getPlanStatus(company: Pick<CompanyRow, 'planStatus' | 'trialEndsAt'>, now: Date): PlanStatus {
  return company.planStatus === 'trial' && now.toISOString() >= company.trialEndsAt ? 'lapsed' : company.planStatus;
}
