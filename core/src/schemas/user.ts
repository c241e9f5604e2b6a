import { z } from 'zod';
import { LANGUAGES } from '../formatting';
import { createNullableTextSchema, emailSchema, idSchema, MAX_NAME_LENGTH, nameSchema } from './fields';
import { createPageSchema } from './page';
import { hourlyRateCentsSchema } from './payRate';

export const ROLES = ['owner', 'office', 'worker'] as const;
export type Role = (typeof ROLES)[number];
export const OFFICE_ROLES: readonly Role[] = ['owner', 'office'];

export const languageSchema = z.enum(LANGUAGES);

/** A user as the office sees them. */
export const userSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  role: z.enum(ROLES),
  name: z.string(),
  email: z.string(),
  language: languageSchema,
  active: z.boolean(),
  /** False until the user redeems an invite. */
  hasPassword: z.boolean(),
  inviteCode: z.string().nullable(),
  inviteExpiresAt: z.string().nullable(),
  /** The pay rate in effect today. */
  hourlyRateCents: z.number().nullable(),
  payrollFirstName: z.string().nullable(),
  payrollLastName: z.string().nullable(),
  payrollId: z.string().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const userPageSchema = createPageSchema(userSchema);

const userFieldsSchema = z.object({ role: z.enum(['office', 'worker']), name: nameSchema, email: emailSchema });

export const userInputSchema = userFieldsSchema.extend({
  id: idSchema.optional(),
  /** Becomes the first pay rate, effective from the start of the current company week. */
  hourlyRateCents: hourlyRateCentsSchema.nullish(),
});
export type UserInput = z.infer<typeof userInputSchema>;

export const userPatchSchema = userFieldsSchema
  .extend({
    payrollFirstName: createNullableTextSchema(MAX_NAME_LENGTH),
    payrollLastName: createNullableTextSchema(MAX_NAME_LENGTH),
    payrollId: createNullableTextSchema(MAX_NAME_LENGTH),
  })
  .partial();
export type UserPatch = z.infer<typeof userPatchSchema>;
