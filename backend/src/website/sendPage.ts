import { formatDate, formatMoney, formatWholeDollars } from '@finish-tally/core/formatting';
import type { Request, Response } from 'express';
import { renderView } from '../renderView';
import { getPageLanguage, PAGE_TEXT, storeRequestedLanguage } from './pageLanguage';

function formatPrice(cents: number): string {
  return cents % 100 === 0 ? formatWholeDollars(cents) : formatMoney(cents);
}

/** Renders `views/website/<viewName>.eta` with `data` and the values that every page uses. */
export function sendPage(request: Request, response: Response, viewName: string, data: object = {}): void {
  const language = getPageLanguage(request);
  storeRequestedLanguage(request, response);
  const sharedData = {
    language,
    text: PAGE_TEXT[language],
    actor: request.session?.actor,
    rejectedForm: response.locals.rejectedForm,
    formatPrice,
    formatDate,
  };
  response.type('html').send(renderView(`website/${viewName}`, { ...sharedData, ...data }));
}
