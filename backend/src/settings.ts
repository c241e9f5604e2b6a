import { resolve } from 'node:path';
import { pickBy } from 'es-toolkit';
import addressParser from 'nodemailer/lib/addressparser';
import { z } from 'zod';

/** A fault that the operator fixes in the settings. Entry points print its message without a stack trace. */
export class SettingsError extends Error {}

const webUrlSchema = z.url({ protocol: /^https?$/ });

/** Returns `hello@example.com` for `Finish Tally <hello@example.com>`. */
function getMailAddress(mailbox: string): string {
  return addressParser(mailbox, { flatten: true })[0]?.address ?? mailbox;
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    PORT: z.string().transform(Number).pipe(z.int().min(1).max(65_535)),
    PUBLIC_URL: webUrlSchema.regex(/^\w+:\/\/[^/]+\/?$/, 'Expected an origin without a path'),
    MEDIA_DIRECTORY: z.string().min(1),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    OPERATOR_EMAIL: z.email().optional(),
    PLAN_PRICE_CENTS: z.coerce.number().pipe(z.int32().min(0)).default(4900),
    IOS_APP_URL: webUrlSchema.optional(),
    ANDROID_APP_URL: webUrlSchema.optional(),
    LISTEN_HOST: z.string().optional(),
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
    operatorEmail: environment.OPERATOR_EMAIL ?? getMailAddress(environment.MAIL_FROM),
    planPriceCents: environment.PLAN_PRICE_CENTS,
    iosAppUrl: environment.IOS_APP_URL,
    androidAppUrl: environment.ANDROID_APP_URL,
    listenHost: environment.LISTEN_HOST,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    logLevel: environment.LOG_LEVEL,
  }));
export type Settings = z.infer<typeof settingsSchema>;

/** An empty value counts as unset. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const result = settingsSchema.safeParse(pickBy(environment, Boolean));
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] ? `Setting ${name} is invalid: ${issue.message}.` : `Setting ${name} is missing.`;
  });
  throw new SettingsError([...lines, 'Settings come from the environment or from a .env file.'].join('\n'));
}
