import {
  nextPayApplicationSchema,
  payApplicationInputSchema,
  payApplicationIssueSchema,
  payApplicationListQuerySchema,
  payApplicationPageSchema,
  payApplicationSchema,
} from '@finish-tally/core/schemas/payApplication';
import { scheduleOfValuesInputSchema, scheduleOfValuesSchema } from '@finish-tally/core/schemas/scheduleOfValues';
import { OFFICE_ROLES } from '@finish-tally/core/schemas/user';
import type { ApiRoute } from '../ApiRoute';

export const PAY_APPLICATION_ROUTES: ApiRoute[] = [
  {
    method: 'get',
    path: '/projects/:id/schedule-of-values',
    summary: 'Get the schedule of values',
    roles: OFFICE_ROLES,
    response: scheduleOfValuesSchema,
  },
  {
    method: 'put',
    path: '/projects/:id/schedule-of-values',
    summary: 'Replace the schedule of values',
    roles: OFFICE_ROLES,
    body: scheduleOfValuesInputSchema,
    response: scheduleOfValuesSchema,
  },
  {
    method: 'get',
    path: '/projects/:id/next-pay-application',
    summary: 'Get the starting values of the next application',
    roles: OFFICE_ROLES,
    response: nextPayApplicationSchema,
  },
  {
    method: 'post',
    path: '/projects/:id/pay-applications',
    summary: 'Draft an application',
    roles: OFFICE_ROLES,
    body: payApplicationInputSchema,
    status: 201,
    response: payApplicationSchema,
  },
  {
    method: 'get',
    path: '/pay-applications',
    summary: 'List applications',
    roles: OFFICE_ROLES,
    query: payApplicationListQuerySchema,
    response: payApplicationPageSchema,
  },
  {
    method: 'get',
    path: '/pay-applications/:id',
    summary: 'Get an application',
    roles: OFFICE_ROLES,
    response: payApplicationSchema,
  },
  {
    method: 'get',
    path: '/pay-applications/:id/pdf',
    summary: 'Print an application',
    roles: OFFICE_ROLES,
    files: ['pdf'],
  },
  {
    method: 'get',
    path: '/pay-applications/:id/xlsx',
    summary: 'Export an application to Excel',
    roles: OFFICE_ROLES,
    files: ['xlsx'],
  },
  {
    method: 'put',
    path: '/pay-applications/:id',
    summary: 'Replace a draft application',
    roles: OFFICE_ROLES,
    body: payApplicationInputSchema,
    response: payApplicationSchema,
  },
  { method: 'delete', path: '/pay-applications/:id', summary: 'Delete a draft application', roles: OFFICE_ROLES },
  {
    method: 'post',
    path: '/pay-applications/:id/issue',
    summary: 'Issue an application and its invoice',
    roles: OFFICE_ROLES,
    body: payApplicationIssueSchema,
    response: payApplicationSchema,
  },
  {
    method: 'post',
    path: '/pay-applications/:id/void',
    summary: 'Void the latest application and its invoice',
    roles: OFFICE_ROLES,
    response: payApplicationSchema,
  },
];
