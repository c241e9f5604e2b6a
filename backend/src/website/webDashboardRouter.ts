import { extname, join } from 'node:path';
import express, { Router } from 'express';
import { DASHBOARD_DIRECTORY } from '../directories';

/** The build puts a content hash in the name of each file in these directories. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];

/** Serves the built web dashboard under /app. Every path without a file extension is one of its screens. */
export function createWebDashboardRouter(): Router {
  const router = Router();
  for (const name of HASHED_DIRECTORIES) {
    const options = { index: false, redirect: false, immutable: true, maxAge: '1y' };
    router.use(`/app/${name}`, express.static(join(DASHBOARD_DIRECTORY, name), options));
  }
  router.get('/app/favicon.ico', (_request, response) => {
    response.sendFile('favicon.ico', { root: DASHBOARD_DIRECTORY, maxAge: '1d' });
  });
  router.get('/app{/*screenPath}', (request, response, next) => {
    if (extname(request.path)) return next();
    response.sendFile('index.html', { root: DASHBOARD_DIRECTORY, headers: { 'Cache-Control': 'no-cache' } });
  });
  return router;
}
