import type { Knex } from 'knex';
import { ConflictError } from '../../errors';
import type { ProjectRow } from '../../models/project';
import { hasIssuedApplication } from '../payApplications/payApplicationRows';
import { getContractValueCents } from '../projects/getContractValueCents';
import { getProjectRow } from '../projects/projectRows';
import type { SignableDocument } from './signableDocuments';

export function assertCanHaveContract({ id, isBuiltIn }: ProjectRow): void {
  if (isBuiltIn) throw new ConflictError('built_in_project_fixed', `Built-in project ${id} cannot have a contract`);
}

/** Returns the reason why `document` cannot alter its project's contract now, or null when it can. */
export async function findContractConflict(database: Knex, document: SignableDocument): Promise<ConflictError | null> {
  const { companyId, projectId } = document;
  if (document.kind === 'proposal') {
    if (!(await hasIssuedApplication(database, projectId))) return null;
    return new ConflictError('contract_has_pay_application', `Project ${projectId} has an issued pay application`);
  }

  const { amountCents } = document;
  const contractValueCents = await getContractValueCents(database, await getProjectRow(database, companyId, projectId));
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
