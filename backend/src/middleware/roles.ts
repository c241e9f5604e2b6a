import { OFFICE_ROLES, ROLES, type Role } from '@finish-tally/core/schemas/user';
import type { RequestHandler } from 'express';
import { ForbiddenError } from '../errors';
import { getActor } from './authentication';
import { assertPlanAllows } from './planStatus';
import { getRouteName } from './routeName';

/** A deactivated user's session can still upload the entries that were tapped before the deactivation. */
const ROUTE_OPEN_WHEN_DEACTIVATED = 'POST /time-entries';

function requireRole(roles: readonly Role[]): RequestHandler {
  return (request, _response, next) => {
    const actor = getActor(request);
    if (actor.deactivatedAt && getRouteName(request) !== ROUTE_OPEN_WHEN_DEACTIVATED) {
      throw new ForbiddenError('account_deactivated', `User ${actor.userId} is deactivated`);
    }
    if (!roles.includes(actor.role)) {
      throw new ForbiddenError('forbidden', `Role ${actor.role} is not one of: ${roles.join(', ')}`);
    }
    assertPlanAllows(request, actor);
    next();
  };
}

export const requireUser = requireRole(ROLES);
export const requireOffice = requireRole(OFFICE_ROLES);
export const requireOwner = requireRole(['owner']);
