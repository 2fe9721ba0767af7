import {once} from 'node:events';
import {
  createServer,
  request as sendRequest,
  type ClientRequest,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {getLoopbackUrl, LOOPBACK_HOST} from '../../../dev/ports';
import {LISTEN_URL, ListenSessions} from './ListenSessions';

/**
 * Starts an HTTP proxy for one client of the test stack. `getUpstreamUrl` returns
 * null to drop a request, and `onRequest` observes each forwarded one.
 */
export async function startProxy(
  getUpstreamUrl: (requestUrl: string) => string | null,
  onRequest?: (request: ClientRequest) => void,
) {
  const listenSessions = new ListenSessions();

  const server = createServer((request, response) => {
    const url = getUpstreamUrl(request.url!);
    if (!url) {
      response.destroy();
      return;
    }
    const isListenRequest = url.startsWith(LISTEN_URL);
    if (isListenRequest && url.includes('TYPE=terminate')) {
      // The targets of a terminated session could no longer be removed.
      response.end();
      return;
    }

    const {method, headers} = request;
    // Compression only costs CPU time on loopback.
    delete headers['accept-encoding'];
    // No keep-alive agent: the Firestore emulator closes reused connections.
    const upstream = sendRequest(
      url,
      {method, headers, agent: false},
      reply => {
        reply.on('error', () => response.destroy());
        reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
      },
    );
    onRequest?.(upstream);
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
    if (isListenRequest && method === 'POST') {
      listenSessions.recordRequest(request, upstream);
    } else {
      response.on('close', () => upstream.destroy());
    }
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const {port} = server.address() as AddressInfo;

  return {
    port,
    url: getLoopbackUrl(port),
    closeConnections: () => server.closeAllConnections(),
    removeListenTargets: () => listenSessions.removeAllTargets(),
    async close() {
      server.close().closeAllConnections();
      await listenSessions.removeAllTargets();
    },
  };
}
