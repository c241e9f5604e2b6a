import { hash, randomBytes } from 'node:crypto';

/** 192 random bits, safe in a URL, a cookie and a WebSocket subprotocol. */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}
