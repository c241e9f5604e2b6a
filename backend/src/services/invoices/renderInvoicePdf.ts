import type { Dependencies } from '../../dependencies';
import { buildInvoiceDocument } from '../../documents/billing/buildInvoiceDocument';
import { INVOICE_LABELS } from '../../documents/billing/invoiceLabels';
import type { Download } from '../../documents/Download';
import { getLetterhead } from '../companies/branding';
import { getCurrentParties, getInvoiceRow } from './invoiceRows';

export async function renderInvoicePdf(dependencies: Dependencies, companyId: string, id: string): Promise<Download> {
  const { database, documentRenderer } = dependencies;
  const invoice = await getInvoiceRow(database, companyId, id);
  const parties = invoice.parties ?? (await getCurrentParties(database, companyId, invoice.projectId));
  const letterhead = await getLetterhead(dependencies, companyId, parties.company);
  return {
    fileName: `${INVOICE_LABELS[invoice.language].invoice} ${invoice.number} - ${parties.company.name}.pdf`,
    content: await documentRenderer.renderPdf(buildInvoiceDocument(invoice, parties, letterhead)),
  };
}
