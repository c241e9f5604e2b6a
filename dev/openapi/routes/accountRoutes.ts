import {
  inviteRedemptionInputSchema,
  profilePatchSchema,
  profileSchema,
  signInInputSchema,
  signInResultSchema,
  signUpInputSchema,
} from '@finish-tally/core/schemas/auth';
import { companyPatchSchema, companySettingsSchema } from '@finish-tally/core/schemas/companySettings';
import { OFFICE_ROLES, ROLES } from '@finish-tally/core/schemas/user';
import { z } from 'zod';
import type { ApiRoute } from '../ApiRoute';

export const ACCOUNT_ROUTES: ApiRoute[] = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    roles: [],
    response: z.object({ status: z.literal('ok') }),
  },
  {
    method: 'post',
    path: '/auth/signup',
    summary: 'Create a company and its owner',
    roles: [],
    body: signUpInputSchema,
    status: 201,
    response: signInResultSchema,
  },
  {
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    roles: [],
    body: signInInputSchema,
    response: signInResultSchema,
  },
  {
    method: 'post',
    path: '/auth/invite-redeem',
    summary: 'Set a password with an invite code',
    roles: [],
    body: inviteRedemptionInputSchema,
    response: signInResultSchema,
  },
  { method: 'post', path: '/auth/logout', summary: 'End this session', roles: ROLES },
  { method: 'get', path: '/me', summary: 'Get the caller and their company', roles: ROLES, response: profileSchema },
  {
    method: 'patch',
    path: '/me',
    summary: "Change the caller's language",
    roles: ROLES,
    body: profilePatchSchema,
    response: profileSchema,
  },
  {
    method: 'get',
    path: '/company',
    summary: 'Get the company settings',
    roles: OFFICE_ROLES,
    response: companySettingsSchema,
  },
  {
    method: 'patch',
    path: '/company',
    summary: 'Change the company settings',
    roles: OFFICE_ROLES,
    body: companyPatchSchema,
    response: companySettingsSchema,
  },
  {
    method: 'post',
    path: '/company/logo',
    summary: 'Upload the logo',
    roles: OFFICE_ROLES,
    imageForm: z.object({}),
    response: companySettingsSchema,
  },
  { method: 'delete', path: '/company/logo', summary: 'Remove the logo', roles: OFFICE_ROLES },
];
