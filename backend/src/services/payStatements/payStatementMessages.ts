import { formatDateRange, formatMoney, type Language } from '@finish-tally/core/formatting';
import { getStatementPeriod } from '@finish-tally/core/payroll/payPeriods';
import type { Knex } from 'knex';
import type { Dependencies } from '../../dependencies';
import { toSafeFileName } from '../../documents/Download';
import { PAY_STATEMENT_LABELS } from '../../documents/payroll/payStatementLabels';
import { NotFoundError } from '../../errors';
import type { MailMessage } from '../../external/Mailer';
import type { MailDeliveryRow } from '../../models/mailDelivery';
import type { PayStatementRow } from '../../models/payStatement';
import { getMailBrand } from '../companies/branding';
import { enqueueDocumentMail } from '../mail/mailDeliveries';
import { renderMail } from '../mail/renderMail';
import { notifyUser } from '../notifications/createNotifications';
import { getUserRow } from '../users/userQueries';
import { renderPayStatementPdf } from './renderPayStatementPdf';

const MESSAGES = {
  en: {
    issued: 'Your pay statement is ready',
    voided: 'A pay statement was voided',
    attachment: 'The statement is attached. Reply to this email if anything looks wrong.',
  },
  es: {
    issued: 'Tu talón de pago está listo',
    voided: 'Se anuló un talón de pago',
    attachment: 'El talón va adjunto. Responde a este correo si algo no está bien.',
  },
};

function getTitle(statement: PayStatementRow, language: Language): string {
  return MESSAGES[language][statement.voidedAt ? 'voided' : 'issued'];
}

/** Tells the worker that `statement` was issued or voided. A deactivated worker cannot sign in, and gets an email. */
export async function notifyPayee(trx: Knex.Transaction, statement: PayStatementRow, now: Date): Promise<void> {
  const { id, companyId, userId, totalCents, voidedAt } = statement;
  const { active, email } = await getUserRow(trx, companyId, userId);
  const path = `/pay-statements/${id}`;
  if (!active) {
    return enqueueDocumentMail(trx, 'sendPayStatement', { companyId, documentId: id, path, recipient: email }, now);
  }
  return notifyUser(trx, userId, {
    type: voidedAt ? 'pay_statement_voided' : 'pay_statement_issued',
    path,
    now,
    getText: (language) => ({
      title: getTitle(statement, language),
      body: `${formatDateRange(getStatementPeriod(statement), language)} · ${formatMoney(totalCents)}`,
    }),
  });
}

export async function buildPayStatementMail(
  dependencies: Dependencies,
  { companyId, documentId, recipient }: MailDeliveryRow,
): Promise<MailMessage> {
  const { database } = dependencies;
  const statement = await database('payStatements').where({ companyId, id: documentId }).first();
  if (!statement) throw new NotFoundError('PayStatement', documentId);

  const { language } = await getUserRow(database, companyId, statement.userId);
  const { fileName, content } = await renderPayStatementPdf(dependencies, statement);
  const heading = getTitle(statement, language);
  return renderMail(
    {
      to: recipient,
      language,
      subject: `${heading}: ${formatDateRange(getStatementPeriod(statement), language, 'withYear')}`,
      heading,
      figure: { label: PAY_STATEMENT_LABELS[language].grossPay, value: formatMoney(statement.totalCents) },
      paragraphs: [MESSAGES[language].attachment],
      attachments: [{ filename: toSafeFileName(fileName), content, contentType: 'application/pdf' }],
    },
    await getMailBrand(dependencies, companyId),
  );
}
