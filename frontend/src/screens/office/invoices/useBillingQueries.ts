import { invoiceSchema, type Invoice } from '@finish-tally/core/schemas/invoice';
import { projectBillingSchema, type ProjectBilling } from '@finish-tally/core/schemas/projectBilling';
import { useApiQuery, type QueryState } from '../../../hooks/useApiQuery';

export function useInvoice(invoiceId: string): QueryState<Invoice> {
  return useApiQuery(`/invoices/${invoiceId}`, invoiceSchema);
}

export function useProjectBilling(projectId: string, excludedInvoiceId?: string): QueryState<ProjectBilling> {
  return useApiQuery(`/projects/${projectId}/billing`, projectBillingSchema, { params: { excludedInvoiceId } });
}
