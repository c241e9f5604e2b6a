import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { toApiError } from '../../middleware/errorHandler';
import { getRouteName } from '../../middleware/routeName';
import { renderView } from '../../renderView';

const ERROR_TEXTS: Partial<Record<number, { title: string; message: string }>> = {
  404: {
    title: 'This link doesn’t work',
    message: 'Check that you opened the whole link, or ask your contractor to send it again.',
  },
  429: { title: 'Too many tries', message: 'Wait a few minutes, then open your link again.' },
};
const DEFAULT_ERROR_TEXT = { title: 'Something went wrong', message: 'Open your link again and retry in a minute.' };

export function handleClientPageErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (!request.path.startsWith('/p/') || response.headersSent) return next(error);

    const { status } = toApiError(error);
    if (status >= 500) logger.error({ err: error, route: getRouteName(request) }, 'Request failed');
    response.status(status).send(renderView('clientPage/error', ERROR_TEXTS[status] ?? DEFAULT_ERROR_TEXT));
  };
}
