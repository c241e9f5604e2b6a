import { calculatePayApplication } from '@finish-tally/core/billing/payApplicationFigures';
import type { Page } from '@finish-tally/core/schemas/page';
import type {
  NextPayApplication,
  PayApplication,
  PayApplicationListQuery,
  PayApplicationSummary,
} from '@finish-tally/core/schemas/payApplication';
import { omit } from 'es-toolkit';
import type { Knex } from 'knex';
import { fetchPage } from '../../database/fetchPage';
import { NotFoundError } from '../../errors';
import type { PayApplicationRow } from '../../models/payApplication';
import { lockProject } from '../projects/projectRows';
import { getApplicationContext } from './applicationContext';
import { getNextApplicationNumber } from './payApplicationRows';

type JoinedRow = PayApplicationRow & Pick<PayApplication, 'projectName' | 'invoiceNumber' | 'isLatest'>;

const IS_LATEST_COLUMN = `not exists (
  select from pay_applications later
  where later.project_id = pay_applications.project_id and later.number > pay_applications.number
    and later.status = 'issued'
) as is_latest`;

function queryApplications(database: Knex, companyId: string): Knex.QueryBuilder {
  return database('payApplications')
    .join<object>('projects', 'projects.id', 'payApplications.projectId')
    .leftJoin<object>('invoices', 'invoices.id', 'payApplications.invoiceId')
    .where('payApplications.companyId', companyId)
    .select('payApplications.*', 'projects.name as projectName', 'invoices.number as invoiceNumber')
    .select(database.raw(IS_LATEST_COLUMN));
}

function toPayApplication({ companyId, createdAt, figures, ...fields }: JoinedRow): PayApplication {
  return { ...fields, ...figures };
}

/** A draft follows the change orders and invoices that have come since it was saved. */
export async function getPayApplication(database: Knex, companyId: string, id: string): Promise<PayApplication> {
  const row = await queryApplications(database, companyId)
    .where('payApplications.id', id)
    .first<JoinedRow | undefined>();
  if (!row) throw new NotFoundError('Pay application', id);
  if (row.status !== 'draft') return toPayApplication(row);

  const context = await getApplicationContext(database, companyId, row.projectId);
  return toPayApplication({ ...row, figures: calculatePayApplication(context, row.figures.rows, row) });
}

/** Every write to an application holds its project's lock. */
export async function lockPayApplication(
  trx: Knex.Transaction,
  companyId: string,
  id: string,
): Promise<PayApplication> {
  const row = await trx('payApplications').where({ companyId, id }).first('projectId');
  if (row) await lockProject(trx, companyId, row.projectId);
  return getPayApplication(trx, companyId, id);
}

export async function getNextPayApplication(
  database: Knex,
  companyId: string,
  projectId: string,
): Promise<NextPayApplication> {
  const context = await getApplicationContext(database, companyId, projectId);
  const draftRow = await database('payApplications').where({ projectId, status: 'draft' }).first('id');
  const draft = draftRow ? await getPayApplication(database, companyId, draftRow.id) : null;
  return { ...context, draft, number: draft?.number ?? (await getNextApplicationNumber(database, projectId)) };
}

/** Newest first. */
export async function listPayApplications(
  database: Knex,
  companyId: string,
  filter: PayApplicationListQuery,
): Promise<Page<PayApplicationSummary>> {
  const query = queryApplications(database, companyId);
  if (filter.projectId) query.where('payApplications.projectId', filter.projectId);
  const page = await fetchPage<JoinedRow>(query, filter, { table: 'payApplications', sortKey: 'createdAt' });
  return { ...page, items: page.items.map((row) => omit(toPayApplication(row), ['rows'])) };
}
