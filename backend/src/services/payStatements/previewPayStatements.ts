import { getPeriodBounds, type DateRange } from '@finish-tally/core/calendar';
import { getStatementPeriod } from '@finish-tally/core/payroll/payPeriods';
import type {
  PayFigures,
  PayProblem,
  PayRunQuery,
  PayStatementInput,
  PayStatementPreview,
} from '@finish-tally/core/schemas/payStatement';
import type { Knex } from 'knex';
import { NotFoundError } from '../../errors';
import type { PayStatementRow } from '../../models/payStatement';
import type { UserRow } from '../../models/user';
import type { Actor } from '../auth/Actor';
import { getCompanyRow } from '../companies/companies';
import { listTimeBlockers, type WorkerProblem } from './payBlockers';
import { calculatePayFigures } from './payFigures';
import type { PayScope } from './PayScope';
import { listPayWarnings } from './payWarnings';

type IssuedPeriod = Pick<PayStatementRow, 'id' | 'userId' | 'periodStart' | 'periodEnd' | 'totalCents'>;

function listOverlappingStatements(database: Knex, { userIds, from, to }: PayScope): Promise<IssuedPeriod[]> {
  return database('payStatements')
    .whereIn('userId', userIds)
    .whereNull('voidedAt')
    .where('periodEnd', '>=', from)
    .where('periodStart', '<=', to)
    .orderBy('periodStart')
    .select('id', 'userId', 'periodStart', 'periodEnd', 'totalCents');
}

function isEmpty({ regularMs, overtimeMs, doubleTimeMs, adjustmentCents }: PayFigures): boolean {
  return regularMs + overtimeMs + doubleTimeMs === 0 && adjustmentCents === 0;
}

function selectProblems(problems: WorkerProblem[], userId: string): PayProblem[] {
  return problems.filter((problem) => problem.userId === userId).map(({ type, date, path }) => ({ type, date, path }));
}

function listBlockers(figures: PayFigures, overlaps: IssuedPeriod[], timeBlockers: PayProblem[]): PayProblem[] {
  const { userId, periodStart: date } = figures;
  if (timeBlockers.length === 0 && overlaps.length === 0 && isEmpty(figures)) {
    return [{ type: 'nothing_to_pay', date, path: `/time-entries/new?userId=${userId}&date=${date}` }];
  }
  const overlapBlockers = overlaps.map(({ id, periodStart }): PayProblem => ({
    type: 'period_overlap',
    date: periodStart,
    path: `/pay-statements/${id}`,
  }));
  return [...overlapBlockers, ...timeBlockers];
}

/** Returns one preview for each of `users`, with the same number of queries for any number of them. */
export async function previewPayStatements(
  database: Knex,
  { companyId, now }: Actor,
  period: DateRange,
  users: UserRow[],
): Promise<PayStatementPreview[]> {
  // The actor's copy of the settings predates the locks that issuing takes.
  const company = await getCompanyRow(database, companyId);
  const { timeZone, weekStart } = company;
  const userIds = users.map((user) => user.id);
  const scope = { ...period, ...getPeriodBounds(period, timeZone), companyId, timeZone, weekStart, userIds };

  const statements = await listOverlappingStatements(database, scope);
  const timeBlockers = await listTimeBlockers(database, scope);
  const warnings = await listPayWarnings(database, scope, now);

  return (await calculatePayFigures(database, scope, users, company)).map((figures) => {
    const overlaps = statements.filter(({ userId }) => userId === figures.userId);
    const statement = overlaps.find(
      ({ periodStart, periodEnd }) => periodStart === period.from && periodEnd === period.to,
    );
    return {
      ...figures,
      issuedStatement: statement ? { id: statement.id, totalCents: statement.totalCents } : null,
      blockers: listBlockers(figures, overlaps, selectProblems(timeBlockers, figures.userId)),
      warnings: selectProblems(warnings, figures.userId),
    };
  });
}

export async function previewPayStatement(
  database: Knex,
  actor: Actor,
  input: PayStatementInput,
): Promise<PayStatementPreview> {
  const users = await database('users').where({ companyId: actor.companyId, id: input.userId });
  const [preview] = await previewPayStatements(database, actor, getStatementPeriod(input), users);
  if (!preview) throw new NotFoundError('User', input.userId);
  return preview;
}

/** Previews one worker or, without `userId`, everyone who has something to pay or to check. */
export async function previewPayRun(
  database: Knex,
  actor: Actor,
  { userId, ...dates }: PayRunQuery,
): Promise<PayStatementPreview[]> {
  if (userId) return [await previewPayStatement(database, actor, { userId, ...dates })];

  const users = await database('users').where({ companyId: actor.companyId }).orderByRaw('lower(name)');
  const previews = await previewPayStatements(database, actor, getStatementPeriod(dates), users);
  return previews.filter(({ blockers, warnings }) => blockers[0]?.type !== 'nothing_to_pay' || warnings.length > 0);
}
