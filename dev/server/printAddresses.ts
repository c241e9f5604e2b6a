import { networkInterfaces } from 'node:os';
import type { Settings } from '@finish-tally/backend/settings';
import { renderUnicodeCompact } from 'uqr';
import { TEST_LOGIN_EMAILS, TEST_LOGIN_PASSWORD } from '../testLogins';
import { MAILBOX_HTTP_PORT, PHONE_BUNDLER_PORT, PREVIEW_BUNDLER_PORT } from './developmentSettings';

export function printAddresses({ publicUrl, port }: Settings): void {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  const expoGoUrl = `exp://${lanInterface?.address ?? 'localhost'}:${PHONE_BUNDLER_PORT}`;

  console.log(`
${renderUnicodeCompact(expoGoUrl)}

  Phone (Expo Go)   ${expoGoUrl}, or scan the code above
  Phone preview     http://localhost:${PREVIEW_BUNDLER_PORT}/phone.html?serverPort=${port}
  Website and API   ${publicUrl}
  Web dashboard     ${publicUrl}/app
  Mailbox           http://localhost:${MAILBOX_HTTP_PORT}

  Owner             ${TEST_LOGIN_EMAILS.owner}
  Office            ${TEST_LOGIN_EMAILS.office}
  Worker            ${TEST_LOGIN_EMAILS.worker}
  Password          ${TEST_LOGIN_PASSWORD}

  The first page load bundles the app. Ctrl-C stops everything.
`);
}
