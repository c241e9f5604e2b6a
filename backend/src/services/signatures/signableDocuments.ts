import type { Client } from '@finish-tally/core/schemas/client';
import type { Signable } from '@finish-tally/core/schemas/signature';
import type { Knex } from 'knex';
import { NotFoundError } from '../../errors';
import type { ChangeOrderRow } from '../../models/changeOrder';
import type { ProjectRow } from '../../models/project';
import type { ProposalRow } from '../../models/proposal';
import type { SignableRow } from '../../models/signable';
import { getClient } from '../clients/clients';
import { listMailDeliveries } from '../mail/mailDeliveries';
import { getProjectRow } from '../projects/projectRows';

export type ProposalDocument = ProposalRow & { kind: 'proposal' };
export type ChangeOrderDocument = ChangeOrderRow & { kind: 'change_order' };
export type SignableDocument = ProposalDocument | ChangeOrderDocument;

type TokenFilter = { publicToken: string } | { previewToken: string };

const TABLE_NAMES = { proposal: 'proposals', change_order: 'changeOrders' };
const APP_PATHS = { proposal: '/proposals', change_order: '/change-orders' };

export function getAppPath({ kind, id }: SignableDocument): string {
  return `${APP_PATHS[kind]}/${id}`;
}

export function isAwaitingSignature({ status }: SignableDocument): boolean {
  return status === 'sent' || status === 'opened';
}

/** Starts a query on the row of `document`. */
export function queryDocumentRow(database: Knex, { kind, id }: SignableDocument): Knex.QueryBuilder<SignableRow> {
  return database<SignableRow>(TABLE_NAMES[kind]).where({ id });
}

export async function getDocument(
  database: Knex,
  filter: TokenFilter | { companyId: string; id: string },
): Promise<SignableDocument> {
  const proposal = await database('proposals').where(filter).first();
  if (proposal) return { ...proposal, kind: 'proposal' };
  const changeOrder = await database('changeOrders').where(filter).first();
  if (changeOrder) return { ...changeOrder, kind: 'change_order' };
  // The message leaves out the filter's values, since a token is a secret.
  throw new NotFoundError('Document with the given', Object.keys(filter).join(' and '));
}

export async function getParties(
  database: Knex,
  document: SignableDocument,
): Promise<{ project: ProjectRow; client: Client | null }> {
  const project = await getProjectRow(database, document.companyId, document.projectId);
  const clientId = document.kind === 'proposal' ? document.clientId : project.clientId;
  return { project, client: clientId ? await getClient(database, document.companyId, clientId) : null };
}

/** The fields of a detail response that come from other tables. */
export async function getRelatedFields(
  database: Knex,
  document: SignableDocument,
): Promise<Omit<Signable, keyof SignableRow>> {
  const { project, client } = await getParties(database, document);
  return {
    projectName: project.name,
    clientName: client?.name ?? null,
    clientEmail: client?.email ?? null,
    mailDeliveries: await listMailDeliveries(database, document.companyId, document.id),
  };
}
