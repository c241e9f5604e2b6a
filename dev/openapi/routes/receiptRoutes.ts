import {
  receiptCaptureSchema,
  receiptDeletionQuerySchema,
  receiptInputSchema,
  receiptListQuerySchema,
  receiptPageSchema,
  receiptPatchSchema,
  receiptSchema,
  reimbursementSchema,
} from '@finish-tally/core/schemas/receipt';
import { OFFICE_ROLES, ROLES } from '@finish-tally/core/schemas/user';
import { z } from 'zod';
import type { ApiRoute } from '../ApiRoute';

export const RECEIPT_ROUTES: ApiRoute[] = [
  {
    method: 'get',
    path: '/receipts',
    summary: 'List receipts with their total',
    roles: ROLES,
    query: receiptListQuerySchema,
    response: receiptPageSchema,
  },
  {
    method: 'post',
    path: '/receipts/upload',
    summary: 'Upload a photo and start reading it',
    roles: ROLES,
    imageForm: receiptCaptureSchema,
    status: 201,
    response: receiptSchema,
  },
  {
    method: 'post',
    path: '/receipts',
    summary: 'Save a receipt to a project, with or without a photo',
    roles: ROLES,
    body: receiptInputSchema,
    status: 201,
    response: receiptSchema,
  },
  { method: 'get', path: '/receipts/:id', summary: 'Get a receipt', roles: ROLES, response: receiptSchema },
  {
    method: 'patch',
    path: '/receipts/:id',
    summary: 'Change a receipt',
    roles: ROLES,
    body: receiptPatchSchema,
    response: receiptSchema,
  },
  {
    method: 'delete',
    path: '/receipts/:id',
    summary: 'Delete a receipt',
    roles: ROLES,
    query: receiptDeletionQuerySchema,
  },
  {
    method: 'post',
    path: '/reimbursements',
    summary: 'Mark all that a user is owed as repaid',
    roles: OFFICE_ROLES,
    body: reimbursementSchema,
    status: 201,
    response: reimbursementSchema,
  },
  {
    method: 'get',
    path: '/media/:key',
    summary: "Get a receipt's image or the logo",
    roles: ROLES,
    params: z.object({ key: z.string() }),
    files: ['jpeg', 'png'],
  },
];
