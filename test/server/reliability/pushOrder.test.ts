import { notifyUser } from '@finish-tally/backend/services/notifications/createNotifications';
import { delay } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createOwner } from '../../support/fixtures';
import { setUpTestServer, waitUntil } from '../../support/setUpTestServer';

const pushedTypes: string[] = [];
const pushSender = {
  async sendPush(_recipient, { type }) {
    if (type === 'proposal_opened') await delay(100);
    pushedTypes.push(type);
  },
};
const server = await setUpTestServer({ getOverrides: () => ({ pushSender }) });

it('pushes the notifications of one transaction in order, although the first is slower to send', async () => {
  const owner = await createOwner(server);
  const content = { path: '/proposals', now: new Date(), getText: () => ({ title: 'Proposal #1', body: '' }) };

  await server.dependencies.database.transaction(async (trx) => {
    await notifyUser(trx, owner.id, { ...content, type: 'proposal_opened' });
    await notifyUser(trx, owner.id, { ...content, type: 'proposal_signed' });
  });

  await waitUntil(() => expect(pushedTypes).toEqual(['proposal_opened', 'proposal_signed']));
});
