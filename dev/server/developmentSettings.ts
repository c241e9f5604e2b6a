import { parseSettings, type Settings } from '@finish-tally/backend/settings';

export const PHONE_BUNDLER_PORT = 8081;
export const PREVIEW_BUNDLER_PORT = 8082;
export const DASHBOARD_BUNDLER_PORT = 8083;
export const MAILBOX_SMTP_PORT = 2525;
export const MAILBOX_HTTP_PORT = 8025;

/** Gives every required setting a default. The environment wins over the defaults, and `overrides` over both. */
export function getDevelopmentSettings(overrides: Record<string, string> = {}): Settings {
  const port = overrides.PORT ?? process.env.PORT ?? '3000';
  return parseSettings({
    DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/finish_tally_dev',
    PORT: port,
    PUBLIC_URL: `http://localhost:${port}`,
    MEDIA_DIRECTORY: '.data/media',
    SMTP_URL: `smtp://127.0.0.1:${MAILBOX_SMTP_PORT}`,
    MAIL_FROM: 'Finish Tally <hello@finishtally.example>',
    LOG_LEVEL: 'warn',
    ...process.env,
    ...overrides,
  });
}
