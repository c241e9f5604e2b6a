import { z } from 'zod';
import {
  centsSchema,
  createNullableTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_NAME_LENGTH,
  noteSchema,
} from './fields';
import { createPageSchema, pageQuerySchema } from './page';

/** A rectangle in fractions (0 to 1) of the stored image's width and height. */
const imageRegionSchema = z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() });

export const receiptSchema = z.object({
  id: z.string(),
  userId: z.string(),
  userName: z.string(),
  /** Null for a photo that has not been saved to a project. */
  projectId: z.string().nullable(),
  projectName: z.string().nullable(),
  status: z.enum(['uploading', 'reading', 'ready', 'edited']),
  /** Negative for a return. */
  amountCents: z.number().nullable(),
  vendor: z.string().nullable(),
  purchaseDate: z.string(),
  note: z.string().nullable(),
  isReimbursable: z.boolean(),
  repaidAt: z.string().nullable(),
  imageKey: z.string().nullable(),
  thumbnailKey: z.string().nullable(),
  /** Width divided by height. */
  imageAspectRatio: z.number().nullable(),
  ocrConfidence: z.number().nullable(),
  /** True when the receipt's own arithmetic confirms the total that was read. */
  isReadingVerified: z.boolean(),
  candidateAmountsCents: z.array(z.number()),
  amountRegion: imageRegionSchema.nullable(),
  /** True while `amountCents` comes from the reader and no user has confirmed it. */
  needsReview: z.boolean(),
  /** An earlier receipt with the same vendor, date and amount. */
  duplicateOfId: z.string().nullable(),
  /** True once the office has edited or repaid the receipt. Its worker can then no longer change it. */
  isLocked: z.boolean(),
  createdAt: z.string(),
  deletedAt: z.string().nullable(),
});
export type Receipt = z.infer<typeof receiptSchema>;

/** The totals cover every match, not only this page. */
export const receiptPageSchema = createPageSchema(receiptSchema).extend({
  totalCents: z.number(),
  totalCount: z.number(),
  /** The matches without an amount, which `totalCents` omits. */
  blankCount: z.number(),
});
export type ReceiptPage = z.infer<typeof receiptPageSchema>;

/** `unfinished` selects the caller's own unsaved photos. Every other view selects among the saved receipts. */
export const receiptViewSchema = z.enum(['all', 'blank', 'unconfirmed', 'duplicate', 'owed', 'unfinished']);
export type ReceiptView = z.infer<typeof receiptViewSchema>;

export const receiptListQuerySchema = pageQuerySchema.extend({
  view: receiptViewSchema.default('all'),
  userId: idSchema.optional(),
  projectId: idSchema.optional(),
});
export type ReceiptListQuery = z.infer<typeof receiptListQuerySchema>;

export const receiptFieldsSchema = z.object({
  projectId: idSchema,
  amountCents: centsSchema.nullable(),
  vendor: createNullableTextSchema(MAX_NAME_LENGTH),
  purchaseDate: dateSchema,
  note: noteSchema,
  isReimbursable: z.boolean(),
});
export type ReceiptFields = z.infer<typeof receiptFieldsSchema>;

/** An omitted `amountCents`, `vendor` or `purchaseDate` is left to the reader. */
export const receiptDetailsSchema = receiptFieldsSchema.partial().required({ projectId: true });
export type ReceiptDetails = z.infer<typeof receiptDetailsSchema>;

/** `capturedAt` dates a receipt that waited in a phone's queue. */
export const receiptCaptureSchema = z.object({ id: idSchema.optional(), capturedAt: instantSchema.optional() });
export type ReceiptCapture = z.infer<typeof receiptCaptureSchema>;

/** With `capturedAt`, an unknown id is stored as deleted, so that a request still in flight cannot create it. */
export const receiptDeletionQuerySchema = receiptCaptureSchema.pick({ capturedAt: true });

export const receiptInputSchema = receiptDetailsSchema.extend({
  ...receiptCaptureSchema.shape,
  /** When the user saved. A request that arrives after a later save changes nothing. */
  savedAt: instantSchema.optional(),
  /** True when an upload will follow. */
  hasPhoto: z.boolean().default(false),
});
export type ReceiptInput = z.infer<typeof receiptInputSchema>;

/** Only the office may set `isRepaid` and `isDuplicateDismissed`. */
export const receiptPatchSchema = receiptFieldsSchema
  .extend({ isRepaid: z.boolean(), isDuplicateDismissed: z.boolean() })
  .partial();
export type ReceiptPatch = z.infer<typeof receiptPatchSchema>;

/** `totalCents` is the sum that the office saw, so that a receipt added meanwhile is not marked as repaid. */
export const reimbursementSchema = z.object({ userId: idSchema, totalCents: centsSchema });
export type Reimbursement = z.infer<typeof reimbursementSchema>;
