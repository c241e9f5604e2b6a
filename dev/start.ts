import { createApp } from '@finish-tally/backend/createApp';
import { createDependencies } from '@finish-tally/backend/dependencies';
import { runEntryPoint } from '@finish-tally/backend/runEntryPoint';
import type { Settings } from '@finish-tally/backend/settings';
import { startServer } from '@finish-tally/backend/startServer';
import concurrently from 'concurrently';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { createInboxApp } from './mailbox/createInboxApp';
import { startMailbox } from './mailbox/startMailbox';
import { seedCompany } from './seed/seedCompany';
import { allowCrossOrigin } from './server/allowCrossOrigin';
import { createRecordingPushSender } from './server/createRecordingPushSender';
import { createDatabaseIfMissing } from './server/databaseAdministration';
import {
  DASHBOARD_BUNDLER_PORT,
  getDevelopmentSettings,
  MAILBOX_HTTP_PORT,
  MAILBOX_SMTP_PORT,
  PHONE_BUNDLER_PORT,
  PREVIEW_BUNDLER_PORT,
} from './server/developmentSettings';
import { printAddresses } from './server/printAddresses';

/** The dashboard's pages, bundle and assets come from its bundler, through the server, so that they share its cookie. */
const dashboardProxy = createProxyMiddleware({
  target: `http://localhost:${DASHBOARD_BUNDLER_PORT}`,
  pathFilter: (path) => /^\/(app(\/|$)|dashboard\/index\.|assets\/)/.test(path),
  changeOrigin: true,
});

/** Resolves when Ctrl-C, or the exit of any one bundler, has stopped all three. */
async function runBundlers({ port }: Settings): Promise<void> {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', PORT: String(port) };
  const bundlers = [
    { name: 'phone', cwd: 'frontend', command: `expo start --go --port ${PHONE_BUNDLER_PORT}`, env },
    { name: 'preview', cwd: 'dev', command: `expo start --port ${PREVIEW_BUNDLER_PORT}`, env },
    { name: 'dashboard', cwd: 'dashboard', command: `expo start --port ${DASHBOARD_BUNDLER_PORT}`, env },
  ];
  await Promise.allSettled([
    concurrently(bundlers, { killOthersOn: ['failure', 'success'], prefixColors: 'auto' }).result,
  ]);
}

runEntryPoint(async () => {
  const settings = getDevelopmentSettings();
  await createDatabaseIfMissing(settings.databaseUrl);
  const mailbox = await startMailbox(MAILBOX_SMTP_PORT);
  createInboxApp(mailbox).listen(MAILBOX_HTTP_PORT, 'localhost');

  const dependencies = createDependencies(settings);
  dependencies.pushSender = createRecordingPushSender(dependencies.pushSender);
  const server = await startServer(dependencies, allowCrossOrigin(dashboardProxy, createApp(dependencies)));
  if (!(await dependencies.database('companies').first('id'))) {
    console.log('Creating the sample company…');
    await seedCompany(dependencies, Intl.DateTimeFormat().resolvedOptions().timeZone);
  }

  printAddresses(settings);
  await runBundlers(settings);
  await server.stop();
  process.exit(0);
});
