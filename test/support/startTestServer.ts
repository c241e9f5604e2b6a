import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApp } from '@finish-tally/backend/createApp';
import { createDependencies, type Dependencies } from '@finish-tally/backend/dependencies';
import { startServer } from '@finish-tally/backend/startServer';
import { startMailbox, type Mailbox } from '@finish-tally/dev/mailbox/startMailbox';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '@finish-tally/dev/server/databaseAdministration';
import { getDevelopmentSettings } from '@finish-tally/dev/server/developmentSettings';
import { config as loadDotenv } from 'dotenv';
import type { Express } from 'express';
import { getFreePort } from './getFreePort';
import { DEFAULT_NOW, toInstant } from './testTime';

export interface TestServer {
  url: string;
  dependencies: Dependencies;
  mailbox: Mailbox;
  /** Sets the server's clock, which otherwise stands still, to a local time such as `2027-01-08 07:02`. */
  setNow: (localDateTime: string) => void;
  stop: () => Promise<void>;
}

export interface TestServerOptions {
  environment?: Record<string, string>;
  /** Returns the stand-ins that replace real dependencies. */
  getOverrides?: (dependencies: Dependencies) => Partial<Dependencies>;
  wrapApp?: (app: Express) => Express;
}

/** Creates an empty database on the PostgreSQL server of DATABASE_URL. */
export async function createThrowawayDatabase(): Promise<string> {
  loadDotenv({ quiet: true });
  const databaseUrl = replaceDatabaseName(
    getDevelopmentSettings().databaseUrl,
    `finish_tally_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  return databaseUrl;
}

/** Starts the real server in this process, with its own database, media directory and SMTP server. */
export async function startTestServer({
  environment,
  getOverrides,
  wrapApp = (app) => app,
}: TestServerOptions = {}): Promise<TestServer> {
  const smtpPort = await getFreePort();
  const mailbox = await startMailbox(smtpPort);
  const databaseUrl = await createThrowawayDatabase();
  const port = await getFreePort();
  const settings = getDevelopmentSettings({
    DATABASE_URL: databaseUrl,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    MEDIA_DIRECTORY: await mkdtemp(join(tmpdir(), 'finish-tally-media-')),
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    // Each test client names its own address, so that tests do not share rate limits.
    TRUSTED_PROXY_COUNT: '1',
    LOG_LEVEL: 'warn',
    ...environment,
  });

  let now = toInstant(DEFAULT_NOW);
  const realDependencies = { ...createDependencies(settings), getNow: () => new Date(now) };
  const dependencies = { ...realDependencies, ...getOverrides?.(realDependencies) };
  const server = await startServer(dependencies, wrapApp(createApp(dependencies)));

  return {
    url: `http://127.0.0.1:${port}`,
    dependencies,
    mailbox,
    setNow: (localDateTime) => void (now = toInstant(localDateTime)),
    async stop() {
      await server.stop();
      await Promise.all([mailbox.stop(), dropDatabase(databaseUrl), rm(settings.mediaDirectory, { recursive: true })]);
    },
  };
}
