import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';

/** Lets the phone's browser preview, which has an origin of its own, call the server with its bearer token. */
export function allowCrossOrigin(...handlers: RequestHandler[]): Express {
  return express().use(cors({ exposedHeaders: 'X-File-Name' }), ...handlers);
}
