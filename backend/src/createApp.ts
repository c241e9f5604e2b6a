import compression from 'compression';
import express, { type Express } from 'express';
import { createApiRouter } from './controllers/createApiRouter';
import type { Dependencies } from './dependencies';
import { loadSession } from './middleware/authentication';
import { handleErrors, rejectUnknownRoute } from './middleware/errorHandler';
import { logRequests } from './middleware/requestLog';
import { disableCaching, setSecurityHeaders } from './middleware/responseHeaders';
import { createClientPageRouter } from './website/clientPage/clientPageRouter';
import { createWebsiteRouter } from './website/createWebsiteRouter';
import { sendErrorPage } from './website/sendErrorPage';
import { createStaticFilesRouter } from './website/staticFilesRouter';
import { createWebDashboardRouter } from './website/webDashboardRouter';

export function createApp(dependencies: Dependencies): Express {
  const { settings, logger } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustedProxyCount);
  app.set('etag', false);

  app.use(logRequests(logger), setSecurityHeaders(settings), compression());
  app.use(createStaticFilesRouter(), createWebDashboardRouter());
  app.use(disableCaching, loadSession(dependencies));
  app.use(createApiRouter(dependencies));
  app.use(createClientPageRouter(dependencies), createWebsiteRouter(dependencies));
  app.use(rejectUnknownRoute, handleErrors(logger, sendErrorPage));
  return app;
}
