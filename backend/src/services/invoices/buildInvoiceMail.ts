import { formatDate } from '@finish-tally/core/formatting';
import { compact } from 'es-toolkit';
import type { Dependencies } from '../../dependencies';
import { getBalanceFigure, getInvoiceTitle } from '../../documents/billing/buildInvoiceDocument';
import { INVOICE_LABELS } from '../../documents/billing/invoiceLabels';
import type { Download } from '../../documents/Download';
import type { MailMessage } from '../../external/Mailer';
import type { InvoiceRow } from '../../models/invoice';
import type { MailDeliveryRow } from '../../models/mailDelivery';
import { getMailBrand } from '../companies/branding';
import { renderMail } from '../mail/renderMail';
import { renderPayApplicationPdf } from '../payApplications/payApplicationFiles';
import { getProjectRow } from '../projects/projectRows';
import { getInvoiceRow } from './invoiceRows';
import { renderInvoicePdf } from './renderInvoicePdf';

/** The invoice of a pay application travels with that application. */
async function renderAttachments(dependencies: Dependencies, { companyId, id }: InvoiceRow): Promise<Download[]> {
  const application = await dependencies.database('payApplications').where({ invoiceId: id }).first('id');
  return compact([
    await renderInvoicePdf(dependencies, companyId, id),
    application && (await renderPayApplicationPdf(dependencies, companyId, application.id)),
  ]);
}

export async function buildInvoiceMail(
  dependencies: Dependencies,
  { companyId, documentId, recipient }: MailDeliveryRow,
): Promise<MailMessage> {
  const invoice = await getInvoiceRow(dependencies.database, companyId, documentId);
  const project = await getProjectRow(dependencies.database, companyId, invoice.projectId);
  const brand = await getMailBrand(dependencies, companyId);
  const { language, dueDate, paymentInstructions } = invoice;
  const labels = INVOICE_LABELS[language];
  const paymentParagraphs = compact([
    labels.formatDueDate(formatDate(dueDate, language, 'document')),
    paymentInstructions,
  ]);

  const content = {
    to: recipient,
    language,
    subject: labels.formatSubject(getInvoiceTitle(invoice), brand.name),
    heading: getInvoiceTitle(invoice),
    figure: getBalanceFigure(invoice),
    paragraphs: [labels.formatMessage(project.name), ...(invoice.balanceCents > 0 ? paymentParagraphs : [])],
    attachments: await renderAttachments(dependencies, invoice),
  };
  return renderMail(content, brand);
}
