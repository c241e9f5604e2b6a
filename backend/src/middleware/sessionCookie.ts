import type { IncomingMessage } from 'node:http';
import { parse as parseCookies } from 'cookie';
import type { Response } from 'express';
import { SESSION_LIFETIME_MS } from '../services/auth/sessions';

export const SESSION_COOKIE_NAME = 'finish_tally_session';

export function readSessionCookie(request: IncomingMessage): string | undefined {
  return parseCookies(request.headers.cookie ?? '')[SESSION_COOKIE_NAME];
}

export function setSessionCookie(response: Response, token: string, publicUrl: string): void {
  const secure = publicUrl.startsWith('https:');
  response.cookie(SESSION_COOKIE_NAME, token, { httpOnly: true, sameSite: 'lax', secure, maxAge: SESSION_LIFETIME_MS });
}

export function clearSessionCookie(response: Response): void {
  response.clearCookie(SESSION_COOKIE_NAME);
}

/** A browser sends Origin with every write and every WebSocket handshake, and a page cannot forge these headers. */
export function isSameOrigin({ headers }: IncomingMessage, publicUrl: string): boolean {
  // Sec-Fetch-Site is sent only over HTTPS and to localhost, so a phone on the local network is matched by Host.
  const requestedOrigin = `${new URL(publicUrl).protocol}//${headers.host}`;
  return headers['sec-fetch-site'] === 'same-origin' || [publicUrl, requestedOrigin].includes(headers.origin ?? '');
}
