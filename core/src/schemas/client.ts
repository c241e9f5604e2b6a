import { z } from 'zod';
import { addressSchema, idSchema, nameSchema, nullableEmailSchema, phoneSchema } from './fields';
import { createPageSchema } from './page';

export const clientSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string().nullable(),
});
export type Client = z.infer<typeof clientSchema>;

export const clientPageSchema = createPageSchema(clientSchema);

export const clientPatchSchema = z
  .object({ name: nameSchema, email: nullableEmailSchema, phone: phoneSchema, address: addressSchema })
  .partial();
export type ClientPatch = z.infer<typeof clientPatchSchema>;

export const clientInputSchema = clientPatchSchema.extend({ id: idSchema.optional(), name: nameSchema });
export type ClientInput = z.infer<typeof clientInputSchema>;
