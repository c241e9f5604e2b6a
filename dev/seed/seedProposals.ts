import {
  approveChangeOrder,
  createChangeOrder,
  sendChangeOrder,
} from '@finish-tally/backend/services/changeOrders/changeOrderChanges';
import { createClient } from '@finish-tally/backend/services/clients/clients';
import { markNotificationsRead } from '@finish-tally/backend/services/notifications/notificationInbox';
import { createProject } from '@finish-tally/backend/services/projects/projectChanges';
import { createProposal, sendProposal } from '@finish-tally/backend/services/proposals/proposalChanges';
import { declineDocument, openDocument, signDocument } from '@finish-tally/backend/services/signatures/clientResponses';
import { getDocument } from '@finish-tally/backend/services/signatures/signableDocuments';
import { getCurrentSnapshot, hashSnapshot } from '@finish-tally/backend/services/signatures/snapshots';
import { getToday } from '@finish-tally/backend/services/auth/Actor';
import { addDays } from '@finish-tally/core/calendar';
import type { Signable } from '@finish-tally/core/schemas/signature';
import { backdateActor, type SeedContext, type SeedProjectName } from './SeedContext';

interface SampleDocument {
  project: SeedProjectName | 'cedar';
  daysAgo: number;
  /** A client answers on the evening of the same day. */
  stage: 'draft' | 'sent' | 'opened' | 'signed' | 'declined' | 'markedApproved';
}
type SampleLine = [description: string, quantity: number, unitPriceCents: number];

const VALID_DAY_COUNT = 30;

const PROPOSALS: (SampleDocument & { lines: SampleLine[] })[] = [
  { project: 'cedar', daysAgo: 44, stage: 'opened', lines: [['Repaint the kitchen and pantry', 1, 395_000]] },
  { project: 'unit12', daysAgo: 27, stage: 'declined', lines: [['Skim coat and repaint the hallway', 640, 425]] },
  { project: 'maple', daysAgo: 24, stage: 'opened', lines: [['Walls only, two coats', 2400, 290]] },
  {
    project: 'maple',
    daysAgo: 23,
    stage: 'signed',
    lines: [
      ['Walls, two coats', 2400, 275],
      ['Ceilings', 1100, 200],
      ['Doors and trim', 12, 10_000],
    ],
  },
  {
    project: 'cedar',
    daysAgo: 3,
    stage: 'opened',
    lines: [
      ['Kitchen cabinets\nDegrease, sand, prime and spray two coats of satin enamel.', 22, 11_500],
      ['Drywall repair, by the hour', 6.5, 6800],
      ['Repeat customer discount', 1, -15_000],
    ],
  },
  { project: 'cedar', daysAgo: 1, stage: 'sent', lines: [['Kitchen cabinets, brushed finish', 22, 8500]] },
  {
    project: 'birch',
    daysAgo: 1,
    stage: 'draft',
    lines: [
      ['Baseboard and casing', 420, 1000],
      ['Crown molding', 96, 1450],
    ],
  },
];

const CHANGE_ORDERS: (SampleDocument & { description: string; amountCents: number })[] = [
  { project: 'oakview', daysAgo: 20, stage: 'markedApproved', description: 'Epoxy in the lab', amountCents: 240_000 },
  {
    project: 'maple',
    daysAgo: 16,
    stage: 'markedApproved',
    description: 'Leave out the closets',
    amountCents: -30_000,
  },
  { project: 'maple', daysAgo: 9, stage: 'signed', description: 'Add the garage', amountCents: 180_000 },
  { project: 'maple', daysAgo: 1, stage: 'sent', description: 'Stain the back deck', amountCents: 86_000 },
];

async function answerAsClient(
  { trx, actors }: SeedContext,
  { publicToken }: Signable,
  { daysAgo, stage }: SampleDocument,
): Promise<void> {
  if (!publicToken || stage === 'sent') return;
  await openDocument(trx, publicToken, backdateActor(actors.maria, daysAgo, '18:20').now);

  const { now } = backdateActor(actors.maria, daysAgo, '18:42');
  if (stage === 'declined') await declineDocument(trx, publicToken, 'We’ll wait until the lease is up.', now);
  if (stage !== 'signed') return;

  const documentVersion = hashSnapshot(await getCurrentSnapshot(trx, await getDocument(trx, { publicToken }), now));
  const signature = { signedName: 'Jordan Harper', signedIp: '203.0.113.24', documentVersion, email: null };
  await signDocument(trx, publicToken, signature, now);
}

async function createProspect({ trx, actors }: SeedContext): Promise<string> {
  const actor = backdateActor(actors.maria, 49);
  const address = '36 Cedar Ln, Beavercreek';
  const { id: clientId } = await createClient(trx, actor, { name: 'Priya Raman', email: 'raman@example.com', address });
  return (await createProject(trx, actor, { name: 'Cedar Ln. kitchen', clientId, address })).id;
}

export async function seedProposals(context: SeedContext): Promise<void> {
  const { trx, actors } = context;
  const projectIds = { ...context.projectIds, cedar: await createProspect(context) };
  for (const sample of PROPOSALS) {
    const actor = backdateActor(actors.maria, sample.daysAgo);
    const { id } = await createProposal(trx, actor, projectIds[sample.project], {
      lines: sample.lines.map(([description, quantity, unitPriceCents]) => ({ description, quantity, unitPriceCents })),
      validUntil: addDays(getToday(actor), VALID_DAY_COUNT),
    });
    if (sample.stage !== 'draft') await answerAsClient(context, await sendProposal(trx, actor, id, {}), sample);
  }

  for (const sample of CHANGE_ORDERS) {
    const { project, description, amountCents } = sample;
    const actor = backdateActor(actors.maria, sample.daysAgo);
    const { id } = await createChangeOrder(trx, actor, projectIds[project], { description, amountCents });
    if (sample.stage === 'markedApproved') await approveChangeOrder(trx, actor, id);
    else await answerAsClient(context, await sendChangeOrder(trx, actor, id, {}), sample);
  }
  for (const actor of [actors.maria, actors.pat]) await markNotificationsRead(trx, actor, {});
}
