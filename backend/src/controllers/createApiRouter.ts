import express, { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { createAuthRouter } from './authController';
import { createClientsRouter } from './clientsController';
import { createClockRouter } from './clockController';
import { createCorrectionRequestsRouter } from './correctionRequestsController';
import { createDashboardRouter } from './dashboardController';
import { createHealthRouter } from './healthController';
import { createPayRatesRouter } from './payRatesController';
import { createProjectsRouter } from './projectsController';
import { createTimeEntriesRouter } from './timeEntriesController';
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
    createHealthRouter(dependencies),
  );
}
