import { formatDateTime, formatMoney } from '@finish-tally/core/formatting';
import type { Figure } from '../../documents/pdf/pdfTypes';
import type { DocumentSnapshot } from '../../models/signable';
import type { DocumentView } from './documentViews';

/** The wording that the client page, the PDF and the emails share. */
export const KIND_TEXTS = {
  proposal: { title: 'Proposal', noun: 'proposal', totalLabel: 'Total', acceptLabel: 'Accept proposal' },
  change_order: {
    title: 'Change order',
    noun: 'change order',
    totalLabel: 'This change',
    acceptLabel: 'Approve change order',
  },
};

export function getDocumentTitle({ kind, number }: DocumentSnapshot): string {
  return `${KIND_TEXTS[kind].title} #${number}`;
}

export function listTotals({ kind, totalCents, contractBeforeCents }: DocumentSnapshot): Figure[] {
  const total = { label: KIND_TEXTS[kind].totalLabel, value: formatMoney(totalCents) };
  if (contractBeforeCents === null) return [{ ...total, isEmphasized: true }];
  return [
    { label: 'Contract before', value: formatMoney(contractBeforeCents) },
    total,
    { label: 'Contract after', value: formatMoney(contractBeforeCents + totalCents), isEmphasized: true },
  ];
}

export function formatEventTime(instant: string, { company }: DocumentSnapshot): string {
  return formatDateTime(instant, company.timeZone, 'en', 'document');
}

/** Says who signed the document or marked it approved, and when. Null when nobody has. */
export function describeApproval({ document, snapshot }: DocumentView): string | null {
  if (document.signedAt) return `Signed by ${document.signedName} on ${formatEventTime(document.signedAt, snapshot)}.`;
  if (document.kind === 'proposal' || !document.approvedAt) return null;
  const approver = `${document.approvedByName} of ${snapshot.company.name}`;
  return `Marked approved by ${approver} on ${formatEventTime(document.approvedAt, snapshot)}.`;
}
