import { DAY_MS } from '@finish-tally/core/calendar';
import { LANGUAGES, type Language } from '@finish-tally/core/formatting';
import { parse as parseCookies } from 'cookie';
import type { Request, Response } from 'express';
import { englishText, type PageText } from './text/en';
import { spanishText } from './text/es';

const LANGUAGE_COOKIE_NAME = 'finish_tally_language';

export const PAGE_TEXT: Record<Language, PageText> = { en: englishText, es: spanishText };

function toLanguage(value: unknown): Language | undefined {
  return LANGUAGES.find((language) => language === value);
}

export function getPageLanguage(request: Request): Language {
  return (
    toLanguage(request.query.lang) ??
    request.session?.actor.language ??
    toLanguage(parseCookies(request.headers.cookie ?? '')[LANGUAGE_COOKIE_NAME]) ??
    toLanguage(request.acceptsLanguages(...LANGUAGES)) ??
    'en'
  );
}

/** Keeps the language of a `?lang=` link for the pages that follow. */
export function storeRequestedLanguage(request: Request, response: Response): void {
  const language = toLanguage(request.query.lang);
  if (language)
    response.cookie(LANGUAGE_COOKIE_NAME, language, { httpOnly: true, sameSite: 'lax', maxAge: 365 * DAY_MS });
}
