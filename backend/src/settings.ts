import { resolve } from 'node:path';
import { z } from 'zod';

/** A fault that the operator fixes in the settings. Entry points print its message without a stack trace. */
export class SettingsError extends Error {}

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    PORT: z.string().transform(Number).pipe(z.int().min(1).max(65_535)),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    MEDIA_DIRECTORY: z.string().min(1),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    port: environment.PORT,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    mediaDirectory: resolve(environment.MEDIA_DIRECTORY),
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    logLevel: environment.LOG_LEVEL,
  }));
export type Settings = z.infer<typeof settingsSchema>;

export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(environment);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] ? `Setting ${name} is invalid: ${issue.message}.` : `Setting ${name} is missing.`;
  });
  throw new SettingsError([...lines, 'Settings come from the environment or from a .env file.'].join('\n'));
}
