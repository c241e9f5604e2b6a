import { z } from 'zod';
import { normalizeInviteCode } from '../inviteCode';
import { companySchema, overtimeRuleSchema, timeZoneSchema, weekStartSchema } from './company';
import { createTextSchema, emailSchema, nameSchema } from './fields';
import { languageSchema, userSchema } from './user';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
export const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const signUpInputSchema = z.object({
  companyName: nameSchema,
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: timeZoneSchema,
  weekStart: weekStartSchema.default(1),
  overtimeRule: overtimeRuleSchema.default('federal'),
  language: languageSchema.optional(),
});
export type SignUpInput = z.infer<typeof signUpInputSchema>;

export const signInInputSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type SignInInput = z.infer<typeof signInInputSchema>;

export const inviteRedemptionInputSchema = z.object({
  inviteCode: createTextSchema(40).overwrite(normalizeInviteCode).min(1),
  password: newPasswordSchema,
  language: languageSchema.optional(),
});
export type InviteRedemptionInput = z.infer<typeof inviteRedemptionInputSchema>;

/** The signed-in user and their company. */
export const profileSchema = z.object({
  user: userSchema.pick({
    id: true,
    companyId: true,
    role: true,
    name: true,
    email: true,
    language: true,
    active: true,
  }),
  company: companySchema,
  /** The website's address, for links that leave the app. */
  publicUrl: z.string(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profilePatchSchema = z.object({ language: languageSchema });
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

export const signInResultSchema = profileSchema.extend({ token: z.string() });
export type SignInResult = z.infer<typeof signInResultSchema>;
