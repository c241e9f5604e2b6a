import type { ChangeOrderStatus } from '@finish-tally/core/schemas/changeOrder';
import type { ProposalStatus } from '@finish-tally/core/schemas/proposal';
import type { Signable } from '@finish-tally/core/schemas/signature';

export type DocumentStatus = ProposalStatus | ChangeOrderStatus;

/** A proposal or a change order, for the parts of their screens that are the same. */
export interface SignableDocument extends Signable {
  kind: 'proposal' | 'changeOrder';
  /** The document's path, in both the API and the app. */
  path: string;
  status: DocumentStatus;
  totalCents: number;
  approvedAt?: string | null;
  approvedByName?: string | null;
}

export function isAwaitingSignature({ status }: { status: DocumentStatus }): boolean {
  return status === 'sent' || status === 'opened';
}

export function isLocked({ documentHash }: Signable): boolean {
  return documentHash !== null;
}
