import { sumBy } from 'es-toolkit';
import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { ProjectRow } from '../../models/project';
import { getProjectRow } from '../projects/projectRows';
import type { SignableDocument } from './signableDocuments';

export function assertCanHaveContract({ id, isBuiltIn }: ProjectRow): void {
  if (isBuiltIn) throw new ConflictError('built_in_project_fixed', `Built-in project ${id} cannot have a contract`);
}

export async function getContractValueCents(
  database: Knex,
  { companyId, projectId }: SignableDocument,
): Promise<number> {
  const { contractBaseCents } = await getProjectRow(database, companyId, projectId);
  const changeOrders = await database('changeOrders').where({ projectId, status: 'approved' }).select('amountCents');
  return contractBaseCents + sumBy(changeOrders, ({ amountCents }) => amountCents);
}

export async function hasPayApplication(database: Knex, projectId: string): Promise<boolean> {
  return (await database('payApplications').where({ projectId, status: 'issued' }).first('id')) !== undefined;
}

/** Returns the reason why `document` cannot alter its project's contract now, or null when it can. */
export async function findContractConflict(database: Knex, document: SignableDocument): Promise<ConflictError | null> {
  if (document.kind === 'proposal') {
    const { projectId } = document;
    if (!(await hasPayApplication(database, projectId))) return null;
    return new ConflictError('contract_has_pay_application', `Project ${projectId} has an issued pay application`);
  }

  const { amountCents } = document;
  const contractValueCents = await getContractValueCents(database, document);
  if (amountCents >= 0 || contractValueCents + amountCents >= 0) return null;
  return new ConflictError(
    'credit_exceeds_contract',
    `amountCents (${amountCents}) would take contractValueCents (${contractValueCents}) below zero`,
    { contractValueCents },
  );
}

export async function assertNoContractConflict(database: Knex, document: SignableDocument): Promise<void> {
  const conflict = await findContractConflict(database, document);
  if (conflict) throw conflict;
}
