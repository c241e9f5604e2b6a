import {
  invoiceListQuerySchema,
  invoicePageSchema,
  invoiceSchema,
  invoiceTermsSchema,
} from '@finish-tally/core/schemas/invoice';
import { invoiceInputSchema, invoicePaymentInputSchema } from '@finish-tally/core/schemas/invoiceInput';
import {
  projectBillingQuerySchema,
  projectBillingSchema,
  unbilledWorkQuerySchema,
  unbilledWorkSchema,
} from '@finish-tally/core/schemas/projectBilling';
import { sendInputSchema } from '@finish-tally/core/schemas/signature';
import { OFFICE_ROLES } from '@finish-tally/core/schemas/user';
import type { ApiRoute } from '../ApiRoute';

export const INVOICE_ROUTES: ApiRoute[] = [
  {
    method: 'get',
    path: '/projects/:id/billing',
    summary: 'Get what a project has billed, collected and held',
    roles: OFFICE_ROLES,
    query: projectBillingQuerySchema,
    response: projectBillingSchema,
  },
  {
    method: 'get',
    path: '/projects/:id/unbilled-work',
    summary: "List a project's unbilled entries and receipts",
    roles: OFFICE_ROLES,
    query: unbilledWorkQuerySchema,
    response: unbilledWorkSchema,
  },
  {
    method: 'post',
    path: '/projects/:id/invoices',
    summary: 'Draft an invoice',
    roles: OFFICE_ROLES,
    body: invoiceInputSchema,
    status: 201,
    response: invoiceSchema,
  },
  {
    method: 'get',
    path: '/invoice-defaults',
    summary: 'Get the default terms of a new invoice',
    roles: OFFICE_ROLES,
    response: invoiceTermsSchema,
  },
  {
    method: 'get',
    path: '/invoices',
    summary: 'List invoices',
    roles: OFFICE_ROLES,
    query: invoiceListQuerySchema,
    response: invoicePageSchema,
  },
  { method: 'get', path: '/invoices/:id', summary: 'Get an invoice', roles: OFFICE_ROLES, response: invoiceSchema },
  { method: 'get', path: '/invoices/:id/pdf', summary: 'Print an invoice', roles: OFFICE_ROLES, files: ['pdf'] },
  {
    method: 'put',
    path: '/invoices/:id',
    summary: 'Replace and reprice a draft invoice',
    roles: OFFICE_ROLES,
    body: invoiceInputSchema,
    response: invoiceSchema,
  },
  { method: 'delete', path: '/invoices/:id', summary: 'Delete a draft invoice', roles: OFFICE_ROLES },
  {
    method: 'post',
    path: '/invoices/:id/send',
    summary: 'Mark an invoice sent and optionally email it',
    roles: OFFICE_ROLES,
    body: sendInputSchema,
    response: invoiceSchema,
  },
  {
    method: 'post',
    path: '/invoices/:id/void',
    summary: 'Void an invoice',
    roles: OFFICE_ROLES,
    response: invoiceSchema,
  },
  {
    method: 'post',
    path: '/invoices/:id/review',
    summary: 'Accept an invoice whose entries or receipts changed',
    roles: OFFICE_ROLES,
    response: invoiceSchema,
  },
  {
    method: 'post',
    path: '/invoices/:id/payments',
    summary: 'Record a payment, by default of the whole balance',
    roles: OFFICE_ROLES,
    body: invoicePaymentInputSchema,
    status: 201,
    response: invoiceSchema,
  },
  { method: 'delete', path: '/invoice-payments/:id', summary: 'Delete a payment', roles: OFFICE_ROLES },
];
