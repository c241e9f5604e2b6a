import {
  correctionRequestPageSchema,
  correctionRequestSchema,
  type CorrectionRequest,
} from '@finish-tally/core/schemas/correctionRequest';
import { useApiQuery, type QueryState } from './useApiQuery';

export function useCorrectionRequest(id: string): QueryState<CorrectionRequest> {
  return useApiQuery(`/correction-requests/${id}`, correctionRequestSchema);
}

export function usePendingCorrectionRequests(userId: string): CorrectionRequest[] {
  const params = { status: 'pending', userId };
  return useApiQuery('/correction-requests', correctionRequestPageSchema, { params }).data?.items ?? [];
}
