import { z } from 'zod';
import { emailSchema, nameSchema, noteSchema, nullableEmailSchema } from './fields';
import { mailDeliverySchema } from './mailDelivery';

export const MAX_DESCRIPTION_LENGTH = 10_000;

/** What a list shows of either a proposal or a change order. */
export const signableSummarySchema = z.object({
  id: z.string(),
  projectId: z.string(),
  number: z.number(),
  createdAt: z.string(),
  sentAt: z.string().nullable(),
  openedAt: z.string().nullable(),
});

/** The fields that proposals and change orders share. */
export const signableSchema = signableSummarySchema.extend({
  projectName: z.string(),
  clientName: z.string().nullable(),
  clientEmail: z.string().nullable(),
  /** Null until the document is sent. */
  publicToken: z.string().nullable(),
  /** Shows the client page, a draft's too, without marking it opened. It cannot sign. */
  previewToken: z.string(),
  withdrawnAt: z.string().nullable(),
  declinedAt: z.string().nullable(),
  declineMessage: z.string().nullable(),
  signedAt: z.string().nullable(),
  signedName: z.string().nullable(),
  signedIp: z.string().nullable(),
  /** The SHA-256 of the content that was signed or approved. */
  documentHash: z.string().nullable(),
  mailDeliveries: z.array(mailDeliverySchema),
});
export type Signable = z.infer<typeof signableSchema>;

/** Without `email`, the document is only marked as sent, for delivery through the share sheet. */
export const sendInputSchema = z.object({ email: emailSchema.optional() });
export type SendInput = z.infer<typeof sendInputSchema>;

export const signatureInputSchema = z.object({
  signedName: nameSchema.regex(/\p{L}/u),
  /** The hash of the content that the client saw. */
  documentVersion: z.string().default(''),
  /** Where the signed copy goes when no address of the client is known. */
  email: nullableEmailSchema.default(null),
});
export type SignatureInput = z.infer<typeof signatureInputSchema>;

export const declineInputSchema = z.object({
  // A form sends each line break as two characters, but counts it as one toward `maxlength`.
  message: z
    .string()
    .default('')
    .transform((text): string | null => text.replaceAll('\r\n', '\n'))
    .pipe(noteSchema),
});
