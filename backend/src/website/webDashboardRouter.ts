import express, { Router } from 'express';
import { DASHBOARD_DIRECTORY } from '../directories';

/** Serves the built web dashboard under /app. Every path that is not a file is one of its screens. */
export function createWebDashboardRouter(): Router {
  const router = Router();
  // The build puts a content hash in the name of each script and asset.
  router.use(
    '/app',
    express.static(DASHBOARD_DIRECTORY, { index: false, redirect: false, immutable: true, maxAge: '1y' }),
  );
  router.get('/app{/*screenPath}', (_request, response) =>
    response.sendFile('index.html', { root: DASHBOARD_DIRECTORY }),
  );
  return router;
}
