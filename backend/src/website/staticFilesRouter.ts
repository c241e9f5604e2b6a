import { dirname } from 'node:path';
import { createRequire } from 'node:module';
import { DARK_COLORS, LIGHT_COLORS, type BrandColors } from '@finish-tally/core/brand';
import { kebabCase } from 'es-toolkit';
import express, { Router } from 'express';
import { PUBLIC_DIRECTORY } from '../directories';

const FONT_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@fontsource/nunito/files/nunito-latin-400-normal.woff2'),
);
/** These files have no content hash in their names, so an upgrade reaches browsers within this time. */
const MAX_AGE_SECONDS = 600;

function toCustomProperties(colors: BrandColors): string {
  return Object.entries(colors)
    .map(([name, value]) => `--${kebabCase(name)}:${value}`)
    .join(';');
}

const COLORS_STYLESHEET = `:root{color-scheme:light dark;${toCustomProperties(LIGHT_COLORS)}}
@media screen and (prefers-color-scheme:dark){:root{${toCustomProperties(DARK_COLORS)}}}`;

/** Serves backend/public, the fonts and the brand colors under /static. */
export function createStaticFilesRouter(): Router {
  const router = Router();
  router.get('/static/colors.css', (_request, response) => {
    response.set('Cache-Control', `public, max-age=${MAX_AGE_SECONDS}`).type('css').send(COLORS_STYLESHEET);
  });
  router.use('/static/fonts', express.static(FONT_DIRECTORY, { index: false, redirect: false, maxAge: '30d' }));
  router.use(
    '/static',
    express.static(PUBLIC_DIRECTORY, { index: false, redirect: false, maxAge: MAX_AGE_SECONDS * 1000 }),
  );
  router.get('/favicon.ico', (_request, response) => response.redirect(301, '/static/favicon.png'));
  return router;
}
