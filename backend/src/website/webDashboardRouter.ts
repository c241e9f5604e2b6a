import { extname, join } from 'node:path';
import { Router } from 'express';
import expressStaticGzip from 'express-static-gzip';
import { DASHBOARD_DIRECTORY } from '../directories';

/** The build puts a content hash in the name of each file in these directories. */
const HASHED_DIRECTORIES = ['_expo', 'assets'];
const HASHED_FILE_OPTIONS = {
  enableBrotli: true,
  index: false,
  serveStatic: { index: false, redirect: false, immutable: true, maxAge: '1y' },
};

/** Serves the built web dashboard under /app. Every path without a file extension is one of its screens. */
export function createWebDashboardRouter(directory = DASHBOARD_DIRECTORY): Router {
  const router = Router();
  for (const name of HASHED_DIRECTORIES) {
    router.use(`/app/${name}`, expressStaticGzip(join(directory, name), HASHED_FILE_OPTIONS));
  }
  router.get('/app/favicon.ico', (_request, response) => {
    response.sendFile('favicon.ico', { root: directory, maxAge: '1d' });
  });
  router.get('/app{/*screenPath}', (request, response, next) => {
    if (extname(request.path)) return next();
    response.sendFile('index.html', { root: directory, headers: { 'Cache-Control': 'no-cache' } });
  });
  return router;
}
