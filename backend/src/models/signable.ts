import type { LocalDate } from '@finish-tally/core/calendar';
import type { ProposalLine } from '@finish-tally/core/schemas/proposal';
import type { Signable } from '@finish-tally/core/schemas/signature';
import type { Branding, CompanyRow } from './company';

type DocumentKind = 'proposal' | 'change_order';

interface Party {
  name: string;
  address: string | null;
}

/** All that the client reads. The client page, the PDF and the signature's hash are made from it alone. */
export interface DocumentSnapshot {
  kind: DocumentKind;
  number: number;
  date: LocalDate;
  company: Branding & Pick<CompanyRow, 'timeZone'>;
  client: Party | null;
  project: Party;
  lines: ProposalLine[];
  totalCents: number;
  /** Null for a proposal. */
  contractBeforeCents: number | null;
  notes: string | null;
  terms: string | null;
  validUntil: LocalDate | null;
}

/** The columns that proposals and change orders share. Each table generates `status` from the timestamps. */
export interface SignableRow extends Omit<Signable, 'projectName' | 'clientName' | 'clientEmail' | 'mailDeliveries'> {
  companyId: string;
  /** Null for a draft. */
  snapshot: DocumentSnapshot | null;
}
