import type { ErrorResponse } from '@finish-tally/core/schemas/apiError';
import type { ErrorRequestHandler, Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { translateDatabaseError } from '../database/databaseErrors';
import { ApiError } from '../errors';
import { getRouteName } from './routeName';

const MAX_REPORTED_ISSUES = 20;

/** Express and its body parsers throw errors of this shape for a malformed or oversized request. */
const httpErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() });

function translateZodError(error: z.ZodError): ApiError {
  const issues = error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  const message = issues.map((issue) => `${issue.path || 'request'}: ${issue.message}`).join('; ');
  return new ApiError(400, 'invalid_input', message, { issues });
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return translateZodError(error);

  const { data: httpError } = httpErrorSchema.safeParse(error);
  if (httpError) {
    return new ApiError(
      httpError.status,
      httpError.status === 413 ? 'request_too_large' : 'invalid_input',
      httpError.message,
    );
  }
  return translateDatabaseError(error) ?? new ApiError(500, 'server_error', 'The server failed to handle the request');
}

export const rejectUnknownRoute: RequestHandler = (request) => {
  throw new ApiError(404, 'not_found', `No route matches this ${request.method} request`);
};

export type ErrorPageSender = (request: Request, response: Response, error: ApiError) => void;

/** Answers a browser's navigation with a page, and every other client with JSON. */
export function handleErrors(logger: Logger, sendErrorPage: ErrorPageSender): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const apiError = toApiError(error);
    const { status, code, message, details } = apiError;
    if (status >= 500) logger.error({ err: error, route: getRouteName(request) }, 'Request failed');
    if (response.headersSent) {
      // Breaking the connection keeps the client from taking a partial download for a whole one.
      response.destroy();
      return;
    }

    // A download that failed before its first byte has set these already.
    response.removeHeader('Content-Type');
    response.removeHeader('Content-Disposition');
    response.status(status).set('Cache-Control', 'no-store');
    if (typeof details.retryAfterSeconds === 'number') response.set('Retry-After', String(details.retryAfterSeconds));

    if (request.accepts('json', 'html') === 'html') sendErrorPage(request, response, apiError);
    else response.json({ error: { code, message, details } } satisfies ErrorResponse);
  };
}
