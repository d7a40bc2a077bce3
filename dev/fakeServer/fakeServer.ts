import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { CANNED_RESPONSES } from './cannedResponses';

export const FAULTS = ['refused', 'slow', '404', '429', '500', 'malformed'] as const;
export type Fault = (typeof FAULTS)[number];

export interface FakeServer {
  url: string;
  /** Applies `fault` to paths that start with `pathPrefix`. Null restores the canned answers. */
  setFault: (fault: Fault | null, pathPrefix?: string) => void;
  /** Replaces the canned body of a route such as `GET /events`. */
  setResponse: (route: string, body: unknown) => void;
  close: () => void;
}

/** Longer than the app's longest timeout. */
const SLOW_DELAY_MS = 35_000;

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' };

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { ...CORS_HEADERS, 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body));
}

export async function startFakeServer(port = 0, host = '127.0.0.1'): Promise<FakeServer> {
  const responses = { ...CANNED_RESPONSES };
  let activeFault: { fault: Fault | null; pathPrefix: string } = { fault: null, pathPrefix: '/' };

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    if (request.method === 'OPTIONS') {
      response.writeHead(204, CORS_HEADERS).end();
      return;
    }
    const path = (request.url ?? '/').split('?')[0];
    const route = `${request.method} ${path}`;
    const body = responses[route] ?? responses[route.replace(/[^/]+$/, '*')];
    const fault = path.startsWith(activeFault.pathPrefix) ? activeFault.fault : null;

    if (fault === 'refused') {
      request.socket.destroy();
    } else if (fault === 'slow') {
      setTimeout(() => sendJson(response, 200, body), SLOW_DELAY_MS).unref();
    } else if (fault === 'malformed') {
      response.writeHead(200, CORS_HEADERS).end('<html>Sign in to this Wi-Fi network</html>');
    } else if (fault) {
      sendJson(response, Number(fault), { detail: `Fake server fault ${fault}.` });
    } else if (body === undefined) {
      sendJson(response, 404, { detail: `No canned response for ${route}.` });
    } else {
      sendJson(response, 200, body);
    }
  }

  const server = createServer(handleRequest).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    setFault: (fault, pathPrefix = '/') => {
      activeFault = { fault, pathPrefix };
    },
    setResponse: (route, body) => {
      responses[route] = body;
    },
    close: () => {
      server.closeAllConnections();
      server.close();
    },
  };
}
