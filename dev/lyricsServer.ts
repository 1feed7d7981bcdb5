// A loopback implementation of docs/lyrics-api.md that serves the sample songs.
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { searchResults } from './fakeLyricsProvider';
import { sampleResults } from './songs/sampleResults';

const HOST = '127.0.0.1';

type RequestHandler = (request: IncomingMessage, response: ServerResponse) => void;

interface LyricsServer {
  baseUrl: string;
  /** Each element handles one request, in order, instead of the API. */
  nextHandlers: RequestHandler[];
  close: () => Promise<void>;
}

function findResponseBody({ pathname, searchParams }: URL): unknown {
  if (pathname === '/search') {
    const title = searchParams.get('title') ?? '';
    return searchResults(sampleResults, title, searchParams.get('artist') ?? '');
  }
  return sampleResults.find(({ id }) => pathname === `/lyrics/${encodeURIComponent(id)}`);
}

export const handleApiRequest: RequestHandler = (request, response) => {
  const body = findResponseBody(new URL(`http://${HOST}${request.url ?? ''}`));
  response.writeHead(body === undefined ? 404 : 200, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify(body ?? { error: 'Not found' }));
};

/** A `port` of 0 selects a free one. */
export async function startLyricsServer(port: number): Promise<LyricsServer> {
  const nextHandlers: RequestHandler[] = [];
  const server = createServer((request, response) => {
    (nextHandlers.shift() ?? handleApiRequest)(request, response);
  });
  await once(server.listen(port, HOST), 'listening');
  return {
    baseUrl: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    nextHandlers,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
