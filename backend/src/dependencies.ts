import type { Knex } from 'knex';
import { pino, type Logger } from 'pino';
import { createDatabase } from './database/createDatabase';
import { createDocumentRenderer, type DocumentRenderer } from './external/DocumentRenderer';
import { createSmtpMailer, type Mailer } from './external/Mailer';
import { createFileMediaStorage, type MediaStorage } from './external/MediaStorage';
import { createSocketPushSender, type PushSender } from './external/PushSender';
import { createReceiptReader, type ReceiptReader } from './external/ReceiptReader';
import type { Settings } from './settings';

/** Everything outside the process. An entry point may replace any part before it starts the server. */
export interface Dependencies {
  settings: Settings;
  database: Knex;
  logger: Logger;
  getNow: () => Date;
  mailer: Mailer;
  pushSender: PushSender;
  mediaStorage: MediaStorage;
  receiptReader: ReceiptReader;
  documentRenderer: DocumentRenderer;
}

export function createDependencies(settings: Settings): Dependencies {
  const database = createDatabase(settings.databaseUrl);
  return {
    settings,
    database,
    // PostgreSQL puts the offending row's values in `detail`.
    logger: pino({ level: settings.logLevel, redact: ['err.detail', 'err.where'] }),
    getNow: () => new Date(),
    mailer: createSmtpMailer(settings),
    pushSender: createSocketPushSender(database),
    mediaStorage: createFileMediaStorage(settings.mediaDirectory),
    receiptReader: createReceiptReader(),
    documentRenderer: createDocumentRenderer(),
  };
}

export async function closeDependencies({ database, receiptReader, documentRenderer }: Dependencies): Promise<void> {
  await Promise.all([receiptReader.close(), documentRenderer.close(), database.destroy()]);
}
