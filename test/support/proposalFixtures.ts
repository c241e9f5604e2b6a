import { createTestClient } from './createTestClient';
import { createOwner, createProject, generateEmail, type ProjectContext } from './fixtures';

type SentDocument = { publicToken: string };

/** An owner, the client "Harper family", and their project with a typed contract of $10,000. */
export async function createContractor(server: { url: string }, ownerFields = {}) {
  const owner = await createOwner(server, ownerFields);
  const client = await owner.post('/clients', { name: 'Harper family', email: generateEmail() });
  return { owner, client, project: await createProject(owner, { clientId: client.id, contractBaseCents: 1_000_000 }) };
}

export function buildLines(totalCents: number) {
  return [{ description: 'Interior repaint', quantity: 1, unitPriceCents: totalCents }];
}

/** A draft for $8,400. */
export function createProposal({ owner, project }: ProjectContext, fields = {}) {
  return owner.post(`/projects/${project.id}/proposals`, { lines: buildLines(840_000), ...fields });
}

export async function createSentProposal(context: ProjectContext, fields = {}) {
  return context.owner.post(`/proposals/${(await createProposal(context, fields)).id}/send`);
}

export async function createSignedProposal(context: ProjectContext, fields = {}) {
  const proposal = await createSentProposal(context, fields);
  await signDocument(context.owner.server, proposal);
  return context.owner.get(`/proposals/${proposal.id}`);
}

/** A draft for $1,500. */
export function createChangeOrder({ owner, project }: ProjectContext, fields = {}) {
  const input = { description: 'Add the garage', amountCents: 150_000, ...fields };
  return owner.post(`/projects/${project.id}/change-orders`, input);
}

export async function createSentChangeOrder(context: ProjectContext, fields = {}) {
  return context.owner.post(`/change-orders/${(await createChangeOrder(context, fields)).id}/send`);
}

export async function createApprovedChangeOrder(context: ProjectContext, fields = {}) {
  return context.owner.post(`/change-orders/${(await createChangeOrder(context, fields)).id}/approve`);
}

/** Opens the public link without a session. `accept` and `decline` post the page's forms and resolve to the response. */
export async function openClientPage(server: { url: string }, { publicToken }: SentDocument, headers = {}) {
  const { http } = createTestClient(server);
  const path = `/p/${publicToken}`;
  const response = await http.get(path, { headers });
  const documentVersion = /name="documentVersion" value="(\w+)"/.exec(response.data)?.[1] ?? '';
  return {
    status: response.status,
    headers: response.headers,
    html: response.data,
    documentVersion,
    accept: (fields = {}) =>
      http.post(`${path}/accept`, new URLSearchParams({ signedName: 'Jordan Harper', documentVersion, ...fields })),
    decline: (message = '') => http.post(`${path}/decline`, new URLSearchParams({ message })),
  };
}

export async function signDocument(server: { url: string }, document: SentDocument, fields = {}) {
  return (await openClientPage(server, document)).accept(fields);
}
