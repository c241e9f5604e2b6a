import { getLocalDate } from '@finish-tally/core/calendar';
import type { Knex } from 'knex';
import type { DocumentSnapshot } from '../../models/signable';
import { findContractConflict } from './contractRules';
import { isAwaitingSignature, type SignableDocument } from './signableDocuments';
import { buildSnapshot, getCurrentSnapshot } from './snapshots';

/** Only a `pending` document can be signed or declined. A `blocked` one conflicts with its project's contract. */
export type DocumentState =
  'draft' | 'pending' | 'expired' | 'blocked' | 'declined' | 'withdrawn' | 'accepted' | 'approved' | 'superseded';

/** A document as a page, a PDF or an email shows it. */
export interface DocumentView {
  document: SignableDocument;
  snapshot: DocumentSnapshot;
  state: DocumentState;
}

export function isExpired({ validUntil, company }: DocumentSnapshot, now: Date): boolean {
  return validUntil !== null && validUntil < getLocalDate(now, company.timeZone);
}

export async function getClientView(database: Knex, document: SignableDocument, now: Date): Promise<DocumentView> {
  const { status } = document;
  const snapshot = await getCurrentSnapshot(database, document, now);
  if (status !== 'sent' && status !== 'opened') return { document, snapshot, state: status };
  if (isExpired(snapshot, now)) return { document, snapshot, state: 'expired' };
  return { document, snapshot, state: (await findContractConflict(database, document)) ? 'blocked' : 'pending' };
}

/** Shows a declined or withdrawn document as a draft: with its edits, as sending it again would. */
export async function getOfficeView(database: Knex, document: SignableDocument, now: Date): Promise<DocumentView> {
  if (isAwaitingSignature(document) || document.documentHash) return getClientView(database, document, now);
  return { document, snapshot: await buildSnapshot(database, document, now), state: 'draft' };
}
