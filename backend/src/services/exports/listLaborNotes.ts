import { getPeriodBounds } from '@finish-tally/core/calendar';
import type { TimesheetQuery } from '@finish-tally/core/schemas/timesheet';
import { compact } from 'es-toolkit';
import type { Knex } from 'knex';
import { REPORT_LABELS } from '../../documents/reports/reportLabels';
import type { Actor } from '../auth/Actor';
import { getFilterConditions, queryPeriodCosts } from '../timesheets/periodCosts';
import { countRows } from './Report';

/** Names the time that the period's stored costs omit. */
export async function listLaborNotes(database: Knex, actor: Actor, query: TimesheetQuery): Promise<string[]> {
  const { companyId, company, language } = actor;
  const unpricedCosts = queryPeriodCosts(database, companyId, query).whereNull('costCents');
  const openEntries = database('timeEntries')
    .where({ companyId, clockOut: null, deletedAt: null, ...getFilterConditions(query) })
    .where('clockIn', '<', getPeriodBounds(query, company.timeZone).end);

  return compact([
    (await countRows(database, unpricedCosts)) > 0 && REPORT_LABELS[language].unpricedNote,
    (await countRows(database, openEntries)) > 0 && REPORT_LABELS[language].openEntriesNote,
  ]);
}
