import { afterAll } from 'vitest';
import { setUpTestServer } from '../../../support/setUpTestServer';
import type { TestServer } from '../../../support/startTestServer';
import { createFakeReader } from '../../receipts/createFakeReader';
import { sendRouteRequest } from './sendRouteRequest';
import { takeSnapshot } from './takeSnapshot';
import type { RouteRequest } from './validRequests';

/** Skips SMTP and OCR, which would take most of the time of a run through every route. */
export async function setUpRouteServer() {
  const mailer = { sendMail: async (mail) => void server.mailbox.messages.push({ ...mail, recipients: [mail.to] }) };
  const server = await setUpTestServer({ getOverrides: () => ({ mailer, receiptReader: createFakeReader() }) });
  return server;
}

/** Takes the server's present state as the one that each request of this file starts from. */
export async function setUpSnapshot(server: TestServer) {
  const snapshot = await takeSnapshot(server);
  afterAll(snapshot.deleteMediaCopy);

  /** Resolves to the response and the rows that the request changed, after undoing those changes. */
  async function sendAndUndo(request: RouteRequest, user?: { token: string }) {
    const response = await sendRouteRequest(server, request, user);
    const changedRows = await snapshot.listChangedRows();
    if (changedRows.length > 0) await snapshot.restoreState();
    return { ...response, changedRows };
  }

  return { sendAndUndo };
}
