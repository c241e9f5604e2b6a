import { z } from 'zod';

/** The progress of one email that carries a document. A `failed` email is still retried, and can become `sent`. */
export const mailDeliverySchema = z.object({
  id: z.string(),
  recipient: z.string(),
  status: z.enum(['queued', 'sent', 'failed']),
  createdAt: z.string(),
});
export type MailDelivery = z.infer<typeof mailDeliverySchema>;
