import { hash } from 'node:crypto';
import { getLocalDate } from '@finish-tally/core/calendar';
import { pick } from 'es-toolkit';
import type { Knex } from 'knex';
import { toBranding } from '../../models/company';
import type { DocumentSnapshot } from '../../models/signable';
import { getCompanyRow } from '../companies/companies';
import { getContractValueCents } from '../projects/getContractValueCents';
import { getProjectRow } from '../projects/projectRows';
import { getParties, isAwaitingSignature, queryDocumentRow, type SignableDocument } from './signableDocuments';

export function hashSnapshot(snapshot: DocumentSnapshot): string {
  return hash('sha256', JSON.stringify(snapshot));
}

/** Copies the document, and its company, client and project, as they are at `now`. */
export async function buildSnapshot(database: Knex, document: SignableDocument, now: Date): Promise<DocumentSnapshot> {
  const company = await getCompanyRow(database, document.companyId);
  const { project, client } = await getParties(database, document);
  const heading = {
    kind: document.kind,
    number: document.number,
    date: getLocalDate(now, company.timeZone),
    company: { ...toBranding(company), timeZone: company.timeZone },
    client: client && pick(client, ['name', 'address']),
    project: pick(project, ['name', 'address']),
    terms: company.defaultTerms,
  };

  if (document.kind === 'proposal') {
    return { ...heading, ...pick(document, ['lines', 'totalCents', 'notes', 'validUntil']), contractBeforeCents: null };
  }
  return {
    ...heading,
    lines: [{ description: document.description, quantity: 1, unitPriceCents: document.amountCents }],
    totalCents: document.amountCents,
    notes: null,
    validUntil: null,
    contractBeforeCents: await getContractValueCents(database, project),
  };
}

/** The stored snapshot, except that a change order follows the project's contract until it is answered. */
export async function getCurrentSnapshot(
  database: Knex,
  document: SignableDocument,
  now: Date,
): Promise<DocumentSnapshot> {
  if (!document.snapshot) return buildSnapshot(database, document, now);
  if (document.kind === 'proposal' || !isAwaitingSignature(document)) return document.snapshot;
  const project = await getProjectRow(database, document.companyId, document.projectId);
  return { ...document.snapshot, contractBeforeCents: await getContractValueCents(database, project) };
}

/** Puts an edit behind the public link. The edit of a declined or withdrawn document waits until it is sent again. */
export async function publishRevision(trx: Knex.Transaction, document: SignableDocument, now: Date): Promise<void> {
  if (!isAwaitingSignature(document)) return;
  await queryDocumentRow(trx, document).update({ snapshot: await buildSnapshot(trx, document, now) });
}
