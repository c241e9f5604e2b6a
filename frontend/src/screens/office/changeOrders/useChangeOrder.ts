import { changeOrderSchema, type ChangeOrder } from '@finish-tally/core/schemas/changeOrder';
import { useApiQuery, type QueryState } from '../../../hooks/useApiQuery';

export function useChangeOrder(changeOrderId: string): QueryState<ChangeOrder> {
  return useApiQuery(`/change-orders/${changeOrderId}`, changeOrderSchema);
}
