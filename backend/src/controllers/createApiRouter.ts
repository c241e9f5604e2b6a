import express, { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createAuthRouter } from './authController';
import { createChangeOrdersRouter } from './changeOrdersController';
import { createClientsRouter } from './clientsController';
import { createClockRouter } from './clockController';
import { createCompanyRouter } from './companyController';
import { createCorrectionRequestsRouter } from './correctionRequestsController';
import { createDashboardRouter } from './dashboardController';
import { createExportsRouter } from './exportsController';
import { createHealthRouter } from './healthController';
import { createInvoicePaymentsRouter } from './invoicePaymentsController';
import { createInvoicesRouter } from './invoicesController';
import { createMediaRouter } from './mediaController';
import { createNotificationsRouter } from './notificationsController';
import { createPayApplicationsRouter } from './payApplicationsController';
import { createPayRatesRouter } from './payRatesController';
import { createPayStatementsRouter } from './payStatementsController';
import { createProjectsRouter } from './projectsController';
import { createProposalsRouter } from './proposalsController';
import { createReceiptsRouter } from './receiptsController';
import { createScheduleRouter } from './scheduleController';
import { createTimeEntriesRouter } from './timeEntriesController';
import { createTimesheetsRouter } from './timesheetsController';
import { createUsersRouter } from './usersController';

export function createApiRouter(dependencies: Dependencies): Router {
  return Router().use(
    express.json({ limit: '1mb' }),
    createClockRouter(dependencies),
    createTimeEntriesRouter(dependencies),
    createProjectsRouter(dependencies),
    createDashboardRouter(dependencies),
    createAuthRouter(dependencies),
    createUsersRouter(dependencies),
    createPayRatesRouter(dependencies),
    createClientsRouter(dependencies),
    createCorrectionRequestsRouter(dependencies),
    createScheduleRouter(dependencies),
    createNotificationsRouter(dependencies),
    createReceiptsRouter(dependencies),
    createMediaRouter(dependencies),
    createProposalsRouter(dependencies),
    createChangeOrdersRouter(dependencies),
    createInvoicesRouter(dependencies),
    createInvoicePaymentsRouter(dependencies),
    createPayApplicationsRouter(dependencies),
    createPayStatementsRouter(dependencies),
    createTimesheetsRouter(dependencies),
    createExportsRouter(dependencies),
    createCompanyRouter(dependencies),
    createHealthRouter(dependencies),
  );
}
