import type { SignatureInput } from '@finish-tally/core/schemas/signature';
import type { Knex } from 'knex';
import { lockProject } from '../projects/projectRows';
import { getClientView, type DocumentView } from './documentViews';
import { getDocument, queryDocumentRow, type ProposalDocument } from './signableDocuments';
import { enqueueSignatureMail, findClientEmail } from './signatureMail';
import { notifyClientEvent } from './signatureNotifications';
import { hashSnapshot } from './snapshots';

/** Locks the project and then the document, and reads the document as it is once both locks are held. */
async function lockClientView(trx: Knex.Transaction, publicToken: string, now: Date): Promise<DocumentView> {
  const document = await getDocument(trx, { publicToken });
  await lockProject(trx, document.companyId, document.projectId);
  await queryDocumentRow(trx, document).forUpdate().select('id');
  return getClientView(trx, await getDocument(trx, { publicToken }), now);
}

async function markOpened(trx: Knex.Transaction, view: DocumentView, now: Date): Promise<void> {
  if (view.document.openedAt) return;
  await queryDocumentRow(trx, view.document).update({ openedAt: now.toISOString() });
  await notifyClientEvent(trx, view, { event: 'opened', now });
}

async function replaceContract(trx: Knex.Transaction, proposal: ProposalDocument, now: Date): Promise<void> {
  const { id, projectId, clientId, totalCents } = proposal;
  await trx('proposals')
    .where({ projectId })
    .whereNot({ id })
    .whereIn('status', ['sent', 'opened', 'accepted'])
    .update({ withdrawnAt: now.toISOString() });
  await trx('projects')
    .where({ id: projectId })
    .update({ contractBaseCents: totalCents, isContractLocked: true, ...(clientId && { clientId }) });
}

export async function openDocument(trx: Knex.Transaction, publicToken: string, now: Date): Promise<void> {
  const view = await lockClientView(trx, publicToken, now);
  if (view.state === 'pending') await markOpened(trx, view, now);
}

/** Refuses a document that is not pending, or that has changed since the client saw it. A repeat changes nothing. */
export async function signDocument(
  trx: Knex.Transaction,
  publicToken: string,
  { signedName, signedIp, documentVersion, email }: SignatureInput & { signedIp: string | null },
  now: Date,
): Promise<'signed' | 'refused'> {
  const view = await lockClientView(trx, publicToken, now);
  const { document, snapshot } = view;
  if (document.signedAt) return 'signed';
  if (view.state !== 'pending' || documentVersion !== hashSnapshot(snapshot)) return 'refused';

  await markOpened(trx, view, now);
  const signedAt = now.toISOString();
  const signature = { signedAt, signedName, signedIp, snapshot, documentHash: documentVersion };
  if (document.kind === 'proposal') {
    await replaceContract(trx, document, now);
    await queryDocumentRow(trx, document).update(signature);
  } else {
    await trx('changeOrders')
      .where({ id: document.id })
      .update({ ...signature, approvedAt: signedAt });
  }

  await notifyClientEvent(trx, view, { event: 'signed', signedName, now });
  const recipient = (await findClientEmail(trx, document)) ?? email;
  if (recipient) await enqueueSignatureMail(trx, 'sendSignedCopy', document, recipient, now);
  return 'signed';
}

export async function declineDocument(
  trx: Knex.Transaction,
  publicToken: string,
  message: string | null,
  now: Date,
): Promise<void> {
  const view = await lockClientView(trx, publicToken, now);
  if (view.state !== 'pending') return;

  await markOpened(trx, view, now);
  await queryDocumentRow(trx, view.document).update({ declinedAt: now.toISOString(), declineMessage: message });
  await notifyClientEvent(trx, view, { event: 'declined', message, now });
}
