import { once } from 'node:events';
import { createServer } from 'node:http';
import type { IncomingHttpHeaders, IncomingMessage, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Handler = (request: IncomingMessage, response: ServerResponse) => unknown;

export interface Reply {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

export interface Site {
  url(path: string): string;
  /** Answers `path`, whatever its query. A string is sent as UTF-8 HTML. Other paths give 404. */
  serve(path: string, answer: string | Reply | Handler): void;
  /** Every request so far, oldest first. `path` includes the query. */
  requests: { path: string; headers: IncomingHttpHeaders }[];
  close(): Promise<void>;
}

/** A programmable web site on a free loopback port. */
export async function startSite(): Promise<Site> {
  const handlers = new Map<string, Handler>();
  const requests: Site['requests'] = [];
  const server = createServer((request, response) => {
    const path = request.url ?? '/';
    requests.push({ path, headers: request.headers });
    const handler = handlers.get(path) ?? handlers.get(path.replace(/\?.*/, '')) ?? notFound;
    handler(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    url: (path) => `http://127.0.0.1:${port}${path}`,
    serve(path, answer) {
      const reply = typeof answer === 'string' ? { body: answer } : answer;
      handlers.set(path, typeof reply === 'function' ? reply : replyWith(reply));
    },
    requests,
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}

function replyWith({ status = 200, headers, body }: Reply): Handler {
  return (_, response) => {
    response.setHeader('content-type', 'text/html; charset=utf-8');
    for (const [name, value] of Object.entries(headers ?? {})) response.setHeader(name, value);
    response.statusCode = status;
    response.end(body);
  };
}

const notFound = replyWith({ status: 404, body: 'Not found' });
