import type { Knex } from 'knex';
import type { Dependencies } from '../../dependencies';
import {
  buildPayApplicationDocument,
  buildPayApplicationWorkbook,
  type PrintedApplication,
} from '../../documents/billing/payApplicationDocuments';
import type { Download } from '../../documents/Download';
import { getLetterhead } from '../companies/branding';
import { getCurrentParties, getInvoiceRow } from '../invoices/invoiceRows';
import { getPayApplication } from './payApplicationQueries';

/** An issued application prints the logo, names and addresses of its invoice's snapshot. */
async function getPrintedApplication(database: Knex, companyId: string, id: string): Promise<PrintedApplication> {
  const application = await getPayApplication(database, companyId, id);
  const invoice = application.invoiceId ? await getInvoiceRow(database, companyId, application.invoiceId) : null;
  const parties = invoice?.parties ?? (await getCurrentParties(database, companyId, application.projectId));
  return { ...application, parties, issueDate: invoice?.issueDate ?? null };
}

function getFileName({ number, parties }: PrintedApplication, extension: string): string {
  return `Pay application ${number} - ${parties.project.name}.${extension}`;
}

export async function renderPayApplicationPdf(
  dependencies: Dependencies,
  companyId: string,
  id: string,
): Promise<Download> {
  const application = await getPrintedApplication(dependencies.database, companyId, id);
  const letterhead = await getLetterhead(dependencies, companyId, application.parties.company);
  return {
    fileName: getFileName(application, 'pdf'),
    content: await dependencies.documentRenderer.renderPdf(buildPayApplicationDocument(application, letterhead)),
  };
}

export async function renderPayApplicationWorkbook(
  { database, documentRenderer }: Dependencies,
  companyId: string,
  id: string,
): Promise<Download> {
  const application = await getPrintedApplication(database, companyId, id);
  return {
    fileName: getFileName(application, 'xlsx'),
    content: await documentRenderer.renderWorkbook(buildPayApplicationWorkbook(application)),
  };
}
