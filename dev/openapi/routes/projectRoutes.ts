import {
  clientInputSchema,
  clientPageSchema,
  clientPatchSchema,
  clientSchema,
} from '@finish-tally/core/schemas/client';
import { dashboardSchema } from '@finish-tally/core/schemas/dashboard';
import {
  costWeekPageSchema,
  projectInputSchema,
  projectListQuerySchema,
  projectOptionPageSchema,
  projectPageSchema,
  projectPatchSchema,
  projectSchema,
} from '@finish-tally/core/schemas/project';
import { OFFICE_ROLES } from '@finish-tally/core/schemas/user';
import type { ApiRoute } from '../ApiRoute';

export const PROJECT_ROUTES: ApiRoute[] = [
  {
    method: 'get',
    path: '/dashboard',
    summary: 'Get who is on the clock and what today costs',
    roles: OFFICE_ROLES,
    response: dashboardSchema,
  },
  {
    method: 'get',
    path: '/projects',
    summary: 'List projects with their costs',
    roles: OFFICE_ROLES,
    query: projectListQuerySchema,
    response: projectPageSchema,
  },
  {
    method: 'get',
    path: '/project-options',
    summary: 'List every project by name',
    roles: OFFICE_ROLES,
    response: projectOptionPageSchema,
  },
  {
    method: 'post',
    path: '/projects',
    summary: 'Create a project',
    roles: OFFICE_ROLES,
    body: projectInputSchema,
    status: 201,
    response: projectSchema,
  },
  { method: 'get', path: '/projects/:id', summary: 'Get a project', roles: OFFICE_ROLES, response: projectSchema },
  {
    method: 'patch',
    path: '/projects/:id',
    summary: 'Change, close or reopen a project',
    roles: OFFICE_ROLES,
    body: projectPatchSchema,
    response: projectSchema,
  },
  {
    method: 'get',
    path: '/projects/:id/cost-weeks',
    summary: "List a project's cumulative costs by week",
    roles: OFFICE_ROLES,
    response: costWeekPageSchema,
  },
  { method: 'get', path: '/clients', summary: 'List clients', roles: OFFICE_ROLES, response: clientPageSchema },
  {
    method: 'post',
    path: '/clients',
    summary: 'Create a client',
    roles: OFFICE_ROLES,
    body: clientInputSchema,
    status: 201,
    response: clientSchema,
  },
  { method: 'get', path: '/clients/:id', summary: 'Get a client', roles: OFFICE_ROLES, response: clientSchema },
  {
    method: 'patch',
    path: '/clients/:id',
    summary: 'Change a client',
    roles: OFFICE_ROLES,
    body: clientPatchSchema,
    response: clientSchema,
  },
];
