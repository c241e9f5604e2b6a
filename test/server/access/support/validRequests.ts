import { randomUUID } from 'node:crypto';
import { generateEmail, TEST_PASSWORD } from '../../../support/fixtures';
import { getWeekPeriod } from '../../../support/payrollFixtures';
import { buildLines } from '../../../support/proposalFixtures';
import { TEST_TIME_ZONE, toInstant } from '../../../support/testTime';
import type { Records } from './createRecords';

export interface RouteRequest {
  /** Such as `GET /projects/:id`. */
  routeName: string;
  /** The value of the path's one parameter, already percent-encoded. */
  param?: string;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A route takes the value of the first key that its name contains. */
function listParams(records: Records): Record<string, string> {
  return {
    '/users/:id/reactivate': records.formerWorker.id,
    '/users/:id/invite': records.invitee.id,
    '/users/:id': records.worker.id,
    '/pay-rates/:id': records.rate.id,
    '/time-entries/:id': records.entry.id,
    '/correction-requests/:id': records.correction.id,
    '/projects/:id/schedule-of-values': records.scheduledProject.id,
    '/projects/:id/pay-applications': records.scheduledProject.id,
    '/projects/:id': records.project.id,
    '/clients/:id': records.client.id,
    '/assignments/:id': records.assignment.id,
    '/receipts/:id': records.receipt.id,
    '/media/:key': records.receipt.imageKey,
    '/proposals/:id/withdraw': records.sentProposal.id,
    '/proposals/:id': records.proposal.id,
    '/change-orders/:id/withdraw': records.sentChangeOrder.id,
    '/change-orders/:id': records.changeOrder.id,
    '/invoices/:id/void': records.sentInvoice.id,
    '/invoices/:id/payments': records.sentInvoice.id,
    '/invoices/:id': records.invoice.id,
    '/invoice-payments/:id': records.payment.id,
    '/pay-applications/:id/void': records.issuedApplication.id,
    '/pay-applications/:id': records.application.id,
    '/pay-statements/:id': records.statement.id,
    '/exports/:report': 'time-entries',
    '/p/preview/:token': records.proposal.previewToken,
    '/p/:token': records.sentProposal.publicToken,
    '/invite/:inviteCode': records.invitee.inviteCode,
    '/reset-password/:token': records.resetToken,
    '/account/*formPath': 'email',
    '/app{/*screenPath}': 'projects',
  };
}

function listQueries(): Record<string, object> {
  const week = { from: '2027-01-04', to: '2027-01-10' };
  return {
    'GET /users/:id/time-log': { date: '2027-01-08' },
    'GET /assignments': week,
    'GET /projects/:id/unbilled-work': { throughDate: '2027-01-08' },
    'GET /pay-runs/preview': getWeekPeriod(),
    'GET /timesheets': week,
    'GET /exports/:report': { ...week, format: 'csv' },
    'GET /exports/gusto/preview': week,
    'GET /exports/gusto': week,
    'GET /exports/quickbooks/preview': week,
    'GET /exports/quickbooks': week,
  };
}

function listAccountBodies({ text, worker, invitee, documentVersion }: Records): Record<string, object> {
  const password = TEST_PASSWORD;
  const company = { companyName: 'Acme Drywall', name: 'Sam Lee', email: generateEmail(), timeZone: TEST_TIME_ZONE };
  return {
    'POST /auth/signup': { ...company, password },
    'POST /auth/login': { email: worker.email, password },
    'POST /auth/invite-redeem': { inviteCode: invitee.inviteCode, password },
    'PATCH /me': { language: 'es' },
    'PATCH /company': { phone: '555-0100' },
    'POST /sign-up': { ...company, password, state: 'Texas' },
    'POST /sign-in': { email: worker.email, password },
    'POST /forgot-password': { email: worker.email },
    'POST /reset-password/:token': { password },
    'POST /invite/:inviteCode': { password },
    'POST /account/profile': { name: 'Sam Lee', language: 'es' },
    'POST /account/email': { email: generateEmail(), currentPassword: password },
    'POST /account/password': { password, currentPassword: password },
    'POST /account/delete-company': { confirmation: text, currentPassword: password },
    'POST /p/:token/accept': { signedName: 'Jordan Harper', email: '', documentVersion },
    'POST /p/:token/decline': { message: 'Not this year' },
  };
}

function listCrewBodies(records: Records): Record<string, object> {
  const { rate, assignment, notification, receipt } = records;
  const [id, projectId, userId] = [randomUUID(), records.project.id, records.worker.id];
  const shift = { projectId, clockIn: toInstant('2027-01-07 07:00'), clockOut: toInstant('2027-01-07 15:00') };
  const raise = { hourlyRateCents: 2400, effectiveFrom: '2027-01-01' };
  return {
    'POST /users': { id, role: 'worker', name: 'Sam Lee', email: generateEmail() },
    'PATCH /users/:id': { name: 'Sam Lee' },
    'POST /users/:id/pay-rates': { id, ...raise },
    'POST /users/:id/pay-rates/preview': { removedRateId: rate.id, addedRate: raise },
    'PATCH /pay-rates/:id': raise,
    'POST /time-entries': { id, ...shift, source: 'offline' },
    'POST /clock/sync': { hasEmptyQueue: true },
    'POST /users/:id/time-entries': { id, ...shift },
    'PATCH /time-entries/:id': shift,
    'POST /correction-requests': { id, ...shift },
    'POST /schedule/seen': { assignments: [{ id: assignment.id, revision: 1 }] },
    'POST /assignments': { id, userId, projectId, date: '2027-01-11', startTime: '07:00' },
    'POST /assignments/batch': { userIds: [userId], projectId, dates: ['2027-01-11'], startTime: '07:00' },
    'POST /assignments/copy': { sourceDate: assignment.date, targetDate: '2027-01-11' },
    'PATCH /assignments/:id': { startTime: '08:00' },
    'POST /notifications/delivered': { ids: [notification.id] },
    'POST /notifications/read': { ids: [notification.id] },
    'POST /receipts/upload': { id },
    'POST /receipts': { id, projectId, amountCents: 1250 },
    'PATCH /receipts/:id': { amountCents: 1250 },
    'POST /reimbursements': { userId, totalCents: receipt.amountCents },
    'POST /pay-statements/preview': { userId, ...getWeekPeriod() },
    'POST /pay-statements': { id, userId, ...getWeekPeriod() },
    'POST /pay-runs': { payees: [{ id, userId }], ...getWeekPeriod() },
  };
}

function listProjectBodies({ entry, scheduleRow, application }: Records): Record<string, object> {
  const id = randomUUID();
  const buildProgress = (rowId: string) => ({ periodEnd: '2027-01-31', rows: [{ rowId, currentWorkCents: 5000 }] });
  return {
    'POST /projects': { id, name: 'Oak Ave. trim' },
    'PATCH /projects/:id': { name: 'Oak Ave. trim' },
    'POST /clients': { id, name: 'Harper family' },
    'PATCH /clients/:id': { name: 'Harper family' },
    'POST /projects/:id/proposals': { id, lines: buildLines(5000) },
    'PATCH /proposals/:id': { lines: buildLines(5000) },
    'POST /projects/:id/change-orders': { id, description: 'Add the porch', amountCents: 5000 },
    'PATCH /change-orders/:id': { amountCents: 5000 },
    'POST /projects/:id/invoices': { id, type: 'tm', itemIds: [entry.id] },
    'PUT /invoices/:id': { type: 'draw', amountCents: 5000 },
    'POST /invoices/:id/payments': { id, amountCents: 5000 },
    'PUT /projects/:id/schedule-of-values': { rows: [{ description: 'All work', scheduledValueCents: 1_000_000 }] },
    'POST /projects/:id/pay-applications': { id, ...buildProgress(scheduleRow.id) },
    'PUT /pay-applications/:id': buildProgress(application.rows[0].rowId),
  };
}

/** Builds a request on `records` that succeeds for every caller who has access. */
export function buildValidRequest(routeName: string, records: Records): RouteRequest {
  const bodies = { ...listAccountBodies(records), ...listCrewBodies(records), ...listProjectBodies(records) };
  const param = Object.entries(listParams(records)).find(([path]) => routeName.includes(path))?.[1];
  return { routeName, param, query: listQueries()[routeName], body: bodies[routeName] };
}
