import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { errorResponseSchema } from '@finish-tally/core/schemas/apiError';
import { buildInMemoryWorker, createInMemoryRoutes } from './inMemoryRoutes';
import { DEFAULT_NOW, toInstant } from './testTime';

/** Replaces a route's response. `runRoute` performs the route's write. */
type Fault = (response: ServerResponse, runRoute: () => unknown) => void;

function sendJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function sendError(response: ServerResponse, status: number, code: string) {
  sendJson(response, status, errorResponseSchema.parse({ error: { code, message: code, details: {} } }));
}

export const FAULTS = {
  timeout: () => undefined,
  lostResponse(response, runRoute) {
    runRoute();
    response.destroy();
  },
  captivePortal: (response) => response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Guest Wi-Fi</h1>'),
  serverError: createErrorFault(503, 'server_error'),
} satisfies Record<string, Fault>;

export function createErrorFault(status: number, code: string): Fault {
  return (response) => sendError(response, status, code);
}

/** An HTTP server without a database, for one Jest file, with two workers. Its data is reset before each test. */
export function setUpInMemoryServer() {
  const server = {
    url: '',
    nowMs: 0,
    users: [buildInMemoryWorker('Luis Ortega'), buildInMemoryWorker('Dana Reed')],
    /** The user of each token. Clearing it makes every request a 401. */
    sessions: new Map(),
    entries: new Map(),
    correctionRequests: new Map(),
    /** By route, such as `POST /time-entries`. A fault applies until it is removed. */
    faults: new Map<string, Fault>(),
    setNow: (localDateTime: string) => void (server.nowMs = Date.parse(toInstant(localDateTime))),
  };
  const routes = createInMemoryRoutes(server);

  const httpServer = createServer(async (request, response) => {
    const routeName = `${request.method} ${request.url.split('?')[0]}`;
    if (!routes[routeName]) return sendError(response, 404, 'not_found');
    const user = server.sessions.get(request.headers.authorization?.replace('Bearer ', ''));
    if (!user && routeName !== 'POST /auth/login') return sendError(response, 401, 'unauthenticated');

    const body = JSON.parse((await text(request)) || 'null');
    const runRoute = () => routes[routeName](body, user);
    const fault = server.faults.get(routeName);
    if (fault) fault(response, runRoute);
    else sendJson(response, 200, runRoute());
  });

  beforeAll(async () => {
    await once(httpServer.listen(0, '127.0.0.1'), 'listening');
    server.url = `http://127.0.0.1:${httpServer.address().port}`;
  });
  beforeEach(() => {
    server.setNow(DEFAULT_NOW);
    for (const map of [server.sessions, server.entries, server.correctionRequests, server.faults]) map.clear();
  });
  afterAll(() => httpServer.close().closeAllConnections());
  return server;
}
