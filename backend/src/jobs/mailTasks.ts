import { idParamsSchema } from '@finish-tally/core/schemas/fields';
import type { Task, TaskList } from 'graphile-worker';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { MailMessage } from '../external/Mailer';
import type { MailDeliveryRow } from '../models/mailDelivery';

/** With graphile-worker's exponential backoff, this attempt comes about 85 seconds after the first. */
const ATTEMPTS_BEFORE_FAILURE_IS_SHOWN = 5;

const mailPayloadSchema = z.object({ to: z.string(), subject: z.string(), text: z.string(), html: z.string() });

export function createMailTasks({ mailer }: Dependencies): TaskList {
  return { sendMail: (payload) => mailer.sendMail(mailPayloadSchema.parse(payload)) };
}

/** Makes the task for `enqueueDocumentMail`. `buildMessage` runs on each attempt, so a failed PDF is retried too. */
export function createDocumentMailTask(
  { database, mailer }: Dependencies,
  buildMessage: (delivery: MailDeliveryRow) => Promise<MailMessage>,
): Task {
  return async (payload, { job }) => {
    const { id } = idParamsSchema.parse(payload);
    const delivery = await database('mailDeliveries').where({ id }).whereNot({ status: 'sent' }).first();
    if (!delivery) return;

    try {
      await mailer.sendMail(await buildMessage(delivery));
    } catch (error) {
      if (job.attempts >= ATTEMPTS_BEFORE_FAILURE_IS_SHOWN)
        await database('mailDeliveries').where({ id }).update({ status: 'failed' });
      throw error;
    }
    await database('mailDeliveries').where({ id }).update({ status: 'sent' });
  };
}
