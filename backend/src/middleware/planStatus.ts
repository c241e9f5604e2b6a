import type { Request } from 'express';
import { ForbiddenError } from '../errors';
import type { Actor } from '../services/auth/Actor';
import { isReadRequest } from './authentication';
import { getRouteName } from './routeName';

/** What a phone has already recorded, corrections to it, and requests that write nothing. */
const ROUTES_OPEN_WHEN_LAPSED = new Set([
  'POST /time-entries',
  'POST /clock/sync',
  'POST /receipts',
  'POST /receipts/upload',
  'POST /correction-requests',
  'POST /notifications/delivered',
  'POST /notifications/read',
  'POST /schedule/seen',
  'POST /pay-statements/preview',
  'PATCH /me',
]);

/** The one place that makes a lapsed company read-only. Account and plan changes stay possible. */
export function assertPlanAllows(request: Request, actor: Actor): void {
  if (actor.company.planStatus !== 'lapsed' || isReadRequest(request)) return;

  const routeName = getRouteName(request);
  const isQueuedDiscard = routeName === 'DELETE /receipts/:id' && request.query.capturedAt !== undefined;
  if (ROUTES_OPEN_WHEN_LAPSED.has(routeName) || isQueuedDiscard || routeName.startsWith('POST /account/')) return;
  throw new ForbiddenError('plan_lapsed', `${routeName} is refused while planStatus is lapsed`);
}
