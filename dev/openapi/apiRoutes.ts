import type { ApiRoute } from './ApiRoute';
import { ACCOUNT_ROUTES } from './routes/accountRoutes';
import { CREW_ROUTES } from './routes/crewRoutes';
import { INVOICE_ROUTES } from './routes/invoiceRoutes';
import { PAY_APPLICATION_ROUTES } from './routes/payApplicationRoutes';
import { PAYROLL_ROUTES } from './routes/payrollRoutes';
import { PROJECT_ROUTES } from './routes/projectRoutes';
import { PROPOSAL_ROUTES } from './routes/proposalRoutes';
import { RECEIPT_ROUTES } from './routes/receiptRoutes';
import { SCHEDULE_ROUTES } from './routes/scheduleRoutes';
import { TIME_ROUTES } from './routes/timeRoutes';

export const API_ROUTES_BY_TAG: Record<string, ApiRoute[]> = {
  Account: ACCOUNT_ROUTES,
  Crew: CREW_ROUTES,
  Time: TIME_ROUTES,
  Projects: PROJECT_ROUTES,
  Schedule: SCHEDULE_ROUTES,
  Receipts: RECEIPT_ROUTES,
  Proposals: PROPOSAL_ROUTES,
  Invoices: INVOICE_ROUTES,
  'Pay applications': PAY_APPLICATION_ROUTES,
  Payroll: PAYROLL_ROUTES,
};
