import { formatDate, formatMoney } from '@finish-tally/core/formatting';
import { compact } from 'es-toolkit';
import type { Knex } from 'knex';
import type { Dependencies } from '../../dependencies';
import type { MailMessage } from '../../external/Mailer';
import type { MailDeliveryRow } from '../../models/mailDelivery';
import { getMailBrand } from '../companies/branding';
import { enqueueDocumentMail } from '../mail/mailDeliveries';
import { renderMail, type MailContent } from '../mail/renderMail';
import { renderDocumentPdf } from './documentPdf';
import { describeApproval, getDocumentTitle, KIND_TEXTS } from './documentText';
import { getClientView, type DocumentView } from './documentViews';
import { getAppPath, getDocument, getRelatedFields, type SignableDocument } from './signableDocuments';

export type SignatureTaskName = 'sendSignatureRequest' | 'sendSignedCopy';
type MessageContent = Omit<MailContent, 'to' | 'language'>;

export function enqueueSignatureMail(
  trx: Knex.Transaction,
  taskName: SignatureTaskName,
  document: SignableDocument,
  recipient: string,
  now: Date,
): Promise<void> {
  const { companyId, id: documentId } = document;
  return enqueueDocumentMail(trx, taskName, { companyId, documentId, path: getAppPath(document), recipient }, now);
}

/** The address to which the document was last emailed, or else the client's. */
export async function findClientEmail(database: Knex, document: SignableDocument): Promise<string | null> {
  const { mailDeliveries, clientEmail } = await getRelatedFields(database, document);
  return mailDeliveries[0]?.recipient ?? clientEmail;
}

function buildRequestContent({ snapshot }: DocumentView, url: string): MessageContent {
  const { kind, company, validUntil } = snapshot;
  return {
    subject: `${getDocumentTitle(snapshot)} from ${company.name}`,
    heading: getDocumentTitle(snapshot),
    paragraphs: compact([
      `${company.name} sent you a ${KIND_TEXTS[kind].noun}. You can read and sign it online, with no account.`,
      validUntil && `It is valid through ${formatDate(validUntil, 'en', 'document')}.`,
      'If you have a question, reply to this email.',
    ]),
    action: { label: 'Review and sign', url },
  };
}

async function buildCopyContent(dependencies: Dependencies, view: DocumentView, url: string): Promise<MessageContent> {
  const { kind, number, company } = view.snapshot;
  const adjective = view.document.signedAt ? 'signed' : 'approved';
  return {
    subject: `Your ${adjective} ${KIND_TEXTS[kind].noun} #${number} from ${company.name}`,
    heading: `${getDocumentTitle(view.snapshot)} is ${adjective}`,
    paragraphs: compact([describeApproval(view), 'Your copy is attached. Keep it for your records.']),
    action: { label: 'View online', url },
    attachments: [await renderDocumentPdf(dependencies, view)],
  };
}

export async function buildSignatureMail(
  dependencies: Dependencies,
  taskName: SignatureTaskName,
  { companyId, documentId, recipient }: MailDeliveryRow,
): Promise<MailMessage> {
  const { database, settings, getNow } = dependencies;
  const view = await getClientView(database, await getDocument(database, { companyId, id: documentId }), getNow());
  const { project, totalCents } = view.snapshot;
  const url = `${settings.publicUrl}/p/${view.document.publicToken}`;
  const content =
    taskName === 'sendSignedCopy' ? await buildCopyContent(dependencies, view, url) : buildRequestContent(view, url);
  const figure = { label: project.name, value: formatMoney(totalCents) };
  return renderMail({ ...content, to: recipient, language: 'en', figure }, await getMailBrand(dependencies, companyId));
}
