import { proposalSchema, type Proposal } from '@finish-tally/core/schemas/proposal';
import { useApiQuery, type QueryState } from './useApiQuery';

/** Fetches nothing without `proposalId`. */
export function useProposal(proposalId: string | undefined): QueryState<Proposal> {
  return useApiQuery(`/proposals/${proposalId}`, proposalSchema, { enabled: proposalId !== undefined });
}
