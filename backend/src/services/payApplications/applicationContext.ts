import { buildFirstBasis, buildNextBasis } from '@finish-tally/core/billing/payApplicationBasis';
import { calculatePayApplication, isRowInRange } from '@finish-tally/core/billing/payApplicationFigures';
import type {
  NextPayApplication,
  PayApplicationFigures,
  PayApplicationInput,
  RetainageRates,
} from '@finish-tally/core/schemas/payApplication';
import type { Knex } from 'knex';
import { ConflictError, ValidationError } from '../../errors';
import { calculateProjectBilling } from '../invoices/projectBilling';
import { getProjectRow } from '../projects/projectRows';
import { findLatestIssuedApplication } from './payApplicationRows';
import { getScheduleOfValues } from './scheduleOfValues';

/** The current state of a project, which its next application builds on. The rates are defaults. */
type ApplicationContext = Omit<NextPayApplication, 'number' | 'draft'>;

interface ApplicationFields extends RetainageRates {
  periodEnd: string;
  figures: PayApplicationFigures;
}

export async function getApplicationContext(
  database: Knex,
  companyId: string,
  projectId: string,
): Promise<ApplicationContext> {
  const project = await getProjectRow(database, companyId, projectId);
  const schedule = await getScheduleOfValues(database, companyId, projectId);
  const previous = await findLatestIssuedApplication(database, projectId);
  const basis = previous
    ? buildNextBasis(schedule, previous.figures)
    : buildFirstBasis(schedule, await calculateProjectBilling(database, project));
  return {
    ...basis,
    isScheduleComplete: schedule.isComplete,
    previousPeriodEnd: previous?.periodEnd ?? null,
    workRetainagePct: previous?.workRetainagePct ?? project.retainagePct,
    storedRetainagePct: previous?.storedRetainagePct ?? project.retainagePct,
  };
}

function assertInputFitsContext(context: ApplicationContext, { periodEnd, rows }: PayApplicationInput): void {
  if (!context.isScheduleComplete) {
    throw new ConflictError('schedule_of_values_required', 'The schedule of values does not sum to contractBaseCents');
  }
  if (!context.rows.some((row) => row.scheduledValueCents > 0)) {
    throw new ConflictError('contract_required', 'No row has a positive scheduledValueCents');
  }
  if (context.previousPeriodEnd && periodEnd < context.previousPeriodEnd) {
    const message = `periodEnd (${periodEnd}) must not be before the previous one (${context.previousPeriodEnd})`;
    throw new ValidationError('application_period_too_early', message);
  }
  const rowIds = new Set(context.rows.map((row) => row.rowId));
  const unknownRow = rows.find((row) => !rowIds.has(row.rowId));
  if (unknownRow) {
    throw new ValidationError('schedule_row_unknown', `rowId ${unknownRow.rowId} is not in the schedule of values`);
  }
}

/** Calculates an application, and refuses one that breaks a rule. */
export function resolveApplicationFields(context: ApplicationContext, input: PayApplicationInput): ApplicationFields {
  assertInputFitsContext(context, input);
  const { workRetainagePct = context.workRetainagePct, storedRetainagePct = context.storedRetainagePct } = input;
  const rates = { workRetainagePct, storedRetainagePct };
  const figures = calculatePayApplication(context, input.rows, rates);

  const invalidRow = figures.rows.find((row) => !isRowInRange(row));
  if (invalidRow) {
    const { rowId, description, scheduledValueCents } = invalidRow;
    const message = `Work and stored materials of row ${rowId} must be between 0 and ${scheduledValueCents} cents`;
    throw new ValidationError('schedule_row_out_of_range', message, { rowId, description, scheduledValueCents });
  }
  return { ...rates, periodEnd: input.periodEnd, figures };
}
