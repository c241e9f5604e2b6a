import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import { mapValues } from 'es-toolkit';
import type { Task, TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { MailMessage } from '../external/Mailer';
import type { MailDeliveryRow } from '../models/mailDelivery';
import { buildInvoiceMail } from '../services/invoices/buildInvoiceMail';
import type { DocumentMailTaskName } from '../services/mail/mailDeliveries';
import { buildPayStatementMail } from '../services/payStatements/payStatementMessages';
import { buildSignatureMail } from '../services/signatures/signatureMail';

/** With graphile-worker's exponential backoff, this attempt comes about 85 seconds after the first. */
const ATTEMPTS_BEFORE_FAILURE_IS_SHOWN = 5;

const mailPayloadSchema = z.object({ to: z.string(), subject: z.string(), text: z.string(), html: z.string() });

type MailBuilder = (dependencies: Dependencies, delivery: MailDeliveryRow) => Promise<MailMessage>;

const DOCUMENT_MAIL_BUILDERS: Record<DocumentMailTaskName, MailBuilder> = {
  sendInvoiceMail: buildInvoiceMail,
  sendPayStatement: buildPayStatementMail,
  sendSignatureRequest: (dependencies, delivery) => buildSignatureMail(dependencies, 'sendSignatureRequest', delivery),
  sendSignedCopy: (dependencies, delivery) => buildSignatureMail(dependencies, 'sendSignedCopy', delivery),
};

/** `buildMail` runs on each attempt, so a failed PDF is retried too. */
function createDocumentMailTask(dependencies: Dependencies, buildMail: MailBuilder): Task {
  const { database, mailer } = dependencies;
  return async (payload, { job }) => {
    const { id } = idParamsSchema.parse(payload);
    const delivery = await database('mailDeliveries').where({ id }).whereNot({ status: 'sent' }).first();
    if (!delivery) return;

    try {
      await mailer.sendMail(await buildMail(dependencies, delivery));
    } catch (error) {
      if (job.attempts >= ATTEMPTS_BEFORE_FAILURE_IS_SHOWN)
        await database('mailDeliveries').where({ id }).update({ status: 'failed' });
      throw error;
    }
    await database('mailDeliveries').where({ id }).update({ status: 'sent' });
  };
}

export function createMailTasks(dependencies: Dependencies): TaskList {
  return {
    sendMail: (payload) => dependencies.mailer.sendMail(mailPayloadSchema.parse(payload)),
    ...mapValues(DOCUMENT_MAIL_BUILDERS, (buildMail) => createDocumentMailTask(dependencies, buildMail)),
  };
}
