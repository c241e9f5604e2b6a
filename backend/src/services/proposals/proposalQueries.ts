import type {
  Proposal,
  ProposalGroup,
  ProposalListQuery,
  ProposalPage,
  ProposalStatus,
  ProposalSummary,
} from '@finish-tally/core/schemas/proposal';
import { omit } from 'es-toolkit';
import type { Knex } from 'knex';
import { applySearch } from '../../database/applySearch';
import { fetchPage } from '../../database/fetchPage';
import { NotFoundError } from '../../errors';
import { getToday, type Actor } from '../auth/Actor';
import { hasIssuedApplication } from '../payApplications/payApplicationRows';
import { isExpired } from '../signatures/documentViews';
import { getRelatedFields, isAwaitingSignature, type ProposalDocument } from '../signatures/signableDocuments';

const SUMMARY_SQL = `(
  select proposals.id, project_id, number, total_cents, proposals.created_at, sent_at, opened_at,
    projects.name as project_name, clients.name as client_name,
    case when proposals.status in ('sent', 'opened') and valid_until < :today then 'expired'
      else proposals.status end as status
  from proposals
  join projects on projects.id = proposals.project_id
  left join clients on clients.id = proposals.client_id
  where proposals.company_id = :companyId
) as summaries`;

const GROUP_STATUSES: Record<ProposalGroup, ProposalStatus[]> = {
  draft: ['draft'],
  pending: ['sent', 'opened'],
  accepted: ['accepted'],
  closed: ['declined', 'withdrawn', 'expired', 'superseded'],
};

export async function getProposalDocument(database: Knex, { companyId }: Actor, id: string): Promise<ProposalDocument> {
  const proposal = await database('proposals').where({ companyId, id }).first();
  if (!proposal) throw new NotFoundError('Proposal', id);
  return { ...proposal, kind: 'proposal' };
}

export async function getProposal(database: Knex, actor: Actor, id: string): Promise<Proposal> {
  const proposal = await getProposalDocument(database, actor, id);
  const { snapshot, status } = proposal;
  return {
    ...omit(proposal, ['kind', 'companyId', 'snapshot']),
    ...(await getRelatedFields(database, proposal)),
    hasPayApplication: await hasIssuedApplication(database, proposal.projectId),
    status: snapshot && isAwaitingSignature(proposal) && isExpired(snapshot, actor.now) ? 'expired' : status,
  };
}

function querySummaries(database: Knex, actor: Actor): Knex.QueryBuilder {
  return database.from(database.raw(SUMMARY_SQL, { companyId: actor.companyId, today: getToday(actor) }));
}

/** Newest first. */
export async function listProposals(database: Knex, actor: Actor, filter: ProposalListQuery): Promise<ProposalPage> {
  const query = querySummaries(database, actor);
  applySearch(query, "concat_ws(' ', '#' || number, project_name, client_name)", filter.search);
  if (filter.group) query.whereIn('status', GROUP_STATUSES[filter.group]);
  const page = await fetchPage<ProposalSummary>(query, filter, { table: 'summaries', sortKey: 'number' });

  const totals = await querySummaries(database, actor)
    .count({ proposalCount: '*' })
    .first<Pick<ProposalPage, 'proposalCount' | 'pendingTotalCents'>>(
      database.raw('coalesce(sum(total_cents) filter (where status = any(?)), 0) as pending_total_cents', [
        GROUP_STATUSES.pending,
      ]),
    );
  return { ...page, ...totals };
}
