import type { Proposal, ProposalListQuery, ProposalPage, ProposalSummary } from '@finish-tally/core/schemas/proposal';
import { omit } from 'es-toolkit';
import type { Knex } from 'knex';
import { applySearch } from '../../database/applySearch';
import { fetchPage } from '../../database/fetchPage';
import { NotFoundError } from '../../errors';
import { getToday, type Actor } from '../auth/Actor';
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

const GROUP_SQL = `case
  when status in ('draft', 'accepted') then status
  when status in ('sent', 'opened') then 'pending'
  else 'closed'
end`;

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
  if (filter.group) query.whereRaw(`${GROUP_SQL} = ?`, [filter.group]);
  const page = await fetchPage<ProposalSummary>(query, filter, { table: 'summaries', sortKey: 'number' });

  const groups = await querySummaries(database, actor)
    .groupBy('group')
    .select<ProposalPage['groups']>(database.raw(`${GROUP_SQL} as "group", count(*), sum(total_cents) as total_cents`));
  return { ...page, groups };
}
