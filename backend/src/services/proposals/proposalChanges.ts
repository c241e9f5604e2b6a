import { randomUUID } from 'node:crypto';
import { calculateProposalTotalCents } from '@finish-tally/core/proposalTotals';
import type { Proposal, ProposalInput, ProposalLine, ProposalPatch } from '@finish-tally/core/schemas/proposal';
import type { SendInput } from '@finish-tally/core/schemas/signature';
import type { Knex } from 'knex';
import type { Actor } from '../auth/Actor';
import { generateToken } from '../auth/tokens';
import { lockCompany } from '../companies/companies';
import { getProjectRow } from '../projects/projectRows';
import { assertCanHaveContract } from '../signatures/contractRules';
import {
  assertDraft,
  assertUnlocked,
  deleteDraft,
  sendDocument,
  withdrawDocument,
} from '../signatures/documentLifecycle';
import type { ProposalDocument } from '../signatures/signableDocuments';
import { publishRevision } from '../signatures/snapshots';
import { getProposal, getProposalDocument } from './proposalQueries';

function toLineColumns(lines: ProposalLine[]): { lines: string; totalCents: number } {
  return { lines: JSON.stringify(lines), totalCents: calculateProposalTotalCents(lines) };
}

async function lockProposal(trx: Knex.Transaction, actor: Actor, id: string): Promise<ProposalDocument> {
  await trx('proposals').where({ companyId: actor.companyId, id }).forUpdate().select('id');
  return getProposalDocument(trx, actor, id);
}

export async function createProposal(
  trx: Knex.Transaction,
  actor: Actor,
  projectId: string,
  input: ProposalInput,
): Promise<Proposal> {
  const { companyId } = actor;
  const { nextProposalNumber } = await lockCompany(trx, companyId);
  const project = await getProjectRow(trx, companyId, projectId);
  assertCanHaveContract(project);

  const { id = randomUUID(), clientId = project.clientId } = input;
  const insertedRows = await trx('proposals')
    .insert({
      ...input,
      ...toLineColumns(input.lines),
      id,
      companyId,
      projectId,
      clientId,
      number: nextProposalNumber,
      previewToken: generateToken(),
      createdAt: actor.now.toISOString(),
    })
    .onConflict('id')
    .ignore()
    .returning('id');
  if (insertedRows.length > 0) await trx('companies').where({ id: companyId }).increment('nextProposalNumber');
  return getProposal(trx, actor, id);
}

export async function updateProposal(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  patch: ProposalPatch,
): Promise<Proposal> {
  const proposal = await lockProposal(trx, actor, id);
  const { projectId = proposal.projectId, lines = proposal.lines } = patch;
  assertUnlocked(proposal);
  if (projectId !== proposal.projectId) {
    assertDraft(proposal);
    assertCanHaveContract(await getProjectRow(trx, actor.companyId, projectId));
  }

  await trx('proposals')
    .where({ id })
    .update({ ...patch, ...toLineColumns(lines) });
  await publishRevision(trx, await getProposalDocument(trx, actor, id), actor.now);
  return getProposal(trx, actor, id);
}

export async function sendProposal(
  trx: Knex.Transaction,
  actor: Actor,
  id: string,
  input: SendInput,
): Promise<Proposal> {
  await sendDocument(trx, await lockProposal(trx, actor, id), input, actor.now);
  return getProposal(trx, actor, id);
}

export async function withdrawProposal(trx: Knex.Transaction, actor: Actor, id: string): Promise<Proposal> {
  await withdrawDocument(trx, await lockProposal(trx, actor, id), actor.now);
  return getProposal(trx, actor, id);
}

export async function deleteProposal(trx: Knex.Transaction, actor: Actor, id: string): Promise<void> {
  await deleteDraft(trx, await lockProposal(trx, actor, id));
}
