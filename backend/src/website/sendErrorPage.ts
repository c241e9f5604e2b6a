import type { ApiError } from '../errors';
import type { ErrorPageSender } from '../middleware/errorHandler';
import { storeRequestedLanguage } from './pageLanguage';
import { sendPage } from './sendPage';
import type { PageText } from './text/en';

type ErrorPageName = keyof PageText['errorPages'];

const PAGE_NAMES_BY_CODE: Record<string, ErrorPageName> = {
  forbidden: 'forbidden',
  account_deactivated: 'deactivated',
  invite_invalid: 'inviteInvalid',
  invite_expired: 'inviteExpired',
  reset_link_invalid: 'resetLinkInvalid',
  rate_limited: 'rateLimited',
};

const ACTION_PATHS: Partial<Record<ErrorPageName, string>> = {
  forbidden: '/account',
  deactivated: '/sign-in',
  inviteInvalid: '/sign-in',
  resetLinkInvalid: '/forgot-password',
};

function getPageName({ status, code }: ApiError): ErrorPageName {
  if (status >= 500) return 'serverError';
  return PAGE_NAMES_BY_CODE[code] ?? (status === 404 ? 'notFound' : 'badRequest');
}

/** Uses no query, so it also works while the database is down. */
export const sendErrorPage: ErrorPageSender = (request, response, error) => {
  if (error.code === 'unauthenticated') {
    storeRequestedLanguage(request, response);
    response.redirect(303, `/sign-in?next=${encodeURIComponent(request.path)}`);
    return;
  }
  const pageName = getPageName(error);
  sendPage(request, response, 'error', { pageName, status: error.status, actionPath: ACTION_PATHS[pageName] ?? '/' });
};
