import { randomUUID } from 'node:crypto';
import type { PayApplication, PayApplicationInput } from '@finish-tally/core/schemas/payApplication';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { Actor } from '../auth/Actor';
import { lockProject } from '../projects/projectRows';
import { getApplicationContext, resolveApplicationFields } from './applicationContext';
import { getPayApplication, lockPayApplication } from './payApplicationQueries';
import { getNextApplicationNumber } from './payApplicationRows';

function assertDraftApplication({ id, status }: PayApplication): void {
  if (status !== 'draft') {
    throw new ConflictError('pay_application_locked', `Pay application ${id} is ${status} and immutable`);
  }
}

/** The index pay_application_draft_exists allows one draft for each project. */
export async function createPayApplication(
  trx: Knex.Transaction,
  { companyId, now }: Actor,
  projectId: string,
  input: PayApplicationInput,
): Promise<PayApplication> {
  const { id = randomUUID() } = input;
  await lockProject(trx, companyId, projectId);
  if (await trx('payApplications').where({ id, projectId }).first('id')) return getPayApplication(trx, companyId, id);

  const { figures, ...fields } = resolveApplicationFields(
    await getApplicationContext(trx, companyId, projectId),
    input,
  );
  await trx('payApplications').insert({
    ...fields,
    id,
    companyId,
    projectId,
    number: await getNextApplicationNumber(trx, projectId),
    figures: JSON.stringify(figures),
    createdAt: now.toISOString(),
  });
  return getPayApplication(trx, companyId, id);
}

export async function updatePayApplication(
  trx: Knex.Transaction,
  { companyId }: Actor,
  id: string,
  input: PayApplicationInput,
): Promise<PayApplication> {
  const application = await lockPayApplication(trx, companyId, id);
  assertDraftApplication(application);
  const context = await getApplicationContext(trx, companyId, application.projectId);
  const { figures, ...fields } = resolveApplicationFields(context, input);
  await trx('payApplications')
    .where({ id })
    .update({ ...fields, figures: JSON.stringify(figures) });
  return getPayApplication(trx, companyId, id);
}

export async function deletePayApplication(trx: Knex.Transaction, { companyId }: Actor, id: string): Promise<void> {
  assertDraftApplication(await lockPayApplication(trx, companyId, id));
  await trx('payApplications').where({ id }).delete();
}
