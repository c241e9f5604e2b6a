import type { Request, RequestHandler } from 'express';
import type { Dependencies } from '../dependencies';
import { ForbiddenError, UnauthorizedError } from '../errors';
import type { Actor } from '../services/auth/Actor';
import { findSession, type Session } from '../services/auth/sessions';
import { isSameOrigin, readSessionCookie } from './sessionCookie';

declare module 'express-serve-static-core' {
  interface Request {
    session?: Session;
  }
}

export function isReadRequest(request: Request): boolean {
  return request.method === 'GET' || request.method === 'HEAD';
}

/** The CSRF check, for each write that uses or sets the session cookie. */
export function assertSameOrigin(request: Request, publicUrl: string): void {
  if (!isSameOrigin(request, publicUrl)) {
    throw new ForbiddenError('origin_mismatch', `The Origin of a browser write must be PUBLIC_URL (${publicUrl})`);
  }
}

/** Sets `request.session` from a valid bearer token or session cookie. Each route then states the roles that it admits. */
export function loadSession({ database, settings, getNow }: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    const bearerToken = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const token = bearerToken ?? readSessionCookie(request);
    if (!token) return next();

    if (!bearerToken && !isReadRequest(request)) assertSameOrigin(request, settings.publicUrl);
    request.session = await findSession(database, token, getNow());
    next();
  };
}

export function getSession(request: Request): Session {
  if (!request.session)
    throw new UnauthorizedError('unauthenticated', 'The session token is missing, unknown or expired');
  return request.session;
}

export function getActor(request: Request): Actor {
  return getSession(request).actor;
}
