import type { Knex } from 'knex';
import { NotFoundError } from '../../errors';
import type { CompanyRow } from '../../models/company';

export async function getCompanyRow(database: Knex, companyId: string): Promise<CompanyRow> {
  const company = await database('companies').where({ id: companyId }).first();
  if (!company) throw new NotFoundError('Company', companyId);
  return company;
}

/** Serializes company-wide checks. To avoid deadlocks, lock in the order company, project, user. */
export async function lockCompany(trx: Knex.Transaction, companyId: string): Promise<CompanyRow> {
  const company = await trx('companies').where({ id: companyId }).forNoKeyUpdate().first();
  if (!company) throw new NotFoundError('Company', companyId);
  return company;
}
