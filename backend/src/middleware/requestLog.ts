import type { RequestHandler } from 'express';
import type { Logger } from 'pino';
import { getRouteName } from './routeName';

/** Logs the route's pattern and never the URL, headers or body, which can hold passwords, tokens and public links. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      const userId = request.session?.actor.userId;
      logger.info({ route: getRouteName(request), status: response.statusCode, durationMs, userId }, 'Request');
    });
    next();
  };
}
