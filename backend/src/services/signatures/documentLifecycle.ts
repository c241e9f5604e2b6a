import type { SendInput } from '@finish-tally/core/schemas/signature';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import { generateToken } from '../auth/tokens';
import { cancelDocumentMail } from '../mail/mailDeliveries';
import { fillMissingClientEmail } from '../clients/clients';
import { assertNoContractConflict } from './contractRules';
import { isExpired } from './documentViews';
import { getParties, isAwaitingSignature, queryDocumentRow, type SignableDocument } from './signableDocuments';
import { enqueueSignatureMail } from './signatureMail';
import { buildSnapshot } from './snapshots';

export function assertUnlocked({ kind, id, documentHash }: SignableDocument): void {
  if (documentHash) throw new ConflictError(`${kind}_locked`, `Document ${id} is signed or approved, and immutable`);
}

export function assertDraft(document: SignableDocument): void {
  assertUnlocked(document);
  if (document.sentAt) throw new ConflictError('document_already_sent', `Document ${document.id} has been sent`);
}

/** Opens the document for signature under its public link. Repeating it changes nothing, but can email the link again. */
export async function sendDocument(
  trx: Knex.Transaction,
  document: SignableDocument,
  { email }: SendInput,
  now: Date,
): Promise<void> {
  if (email && document.documentHash) return enqueueSignatureMail(trx, 'sendSignedCopy', document, email, now);

  assertUnlocked(document);
  await assertNoContractConflict(trx, document);
  const snapshot = await buildSnapshot(trx, document, now);
  if (isExpired(snapshot, now)) {
    throw new ConflictError('proposal_expired', `validUntil (${snapshot.validUntil}) is before ${snapshot.date}`);
  }

  if (!isAwaitingSignature(document)) {
    await queryDocumentRow(trx, document).update({
      snapshot,
      publicToken: document.publicToken ?? generateToken(),
      sentAt: now.toISOString(),
      openedAt: null,
      withdrawnAt: null,
      declinedAt: null,
      declineMessage: null,
    });
  }
  if (email) {
    await enqueueSignatureMail(trx, 'sendSignatureRequest', document, email, now);
    const { client } = await getParties(trx, document);
    if (client) await fillMissingClientEmail(trx, client.id, email);
  }
}

export async function withdrawDocument(trx: Knex.Transaction, document: SignableDocument, now: Date): Promise<void> {
  assertUnlocked(document);
  if (!document.sentAt) throw new ConflictError('document_not_sent', `Document ${document.id} is a draft`);
  await queryDocumentRow(trx, document).update({ withdrawnAt: document.withdrawnAt ?? now.toISOString() });
  await cancelDocumentMail(trx, document.companyId, document.id);
}

export async function deleteDraft(trx: Knex.Transaction, document: SignableDocument): Promise<void> {
  assertDraft(document);
  await queryDocumentRow(trx, document).delete();
}
