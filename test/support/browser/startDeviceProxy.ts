import {once} from 'node:events';
import {
  createServer,
  request as sendRequest,
  type ClientRequest,
} from 'node:http';
import type {AddressInfo} from 'node:net';
import {getLoopbackUrl, LOOPBACK_HOST} from '../../../dev/ports';
import {ports} from '../ports';

const APP_ORIGIN = getLoopbackUrl(ports.app);
const BACKEND_ORIGINS = [ports.auth, ports.firestore, ports.functions].map(
  getLoopbackUrl,
);

/**
 * Starts the HTTP proxy that carries one device's traffic to the test stack.
 * Chromium's offline mode leaves open streams, such as Firestore's listeners,
 * running; the proxy can close them. `onRequest` observes each forwarded request.
 */
export async function startDeviceProxy(
  onRequest?: (request: ClientRequest) => void,
) {
  let isBackendReachable = true;

  const server = createServer((request, response) => {
    const {url = '', method, headers} = request;
    const allowedOrigins = isBackendReachable
      ? [APP_ORIGIN, ...BACKEND_ORIGINS]
      : [APP_ORIGIN];
    if (!allowedOrigins.some(origin => url.startsWith(`${origin}/`))) {
      response.destroy();
      return;
    }
    if (url.startsWith(`${APP_ORIGIN}/`)) {
      // Vite would compress the bundle again for every device.
      delete headers['accept-encoding'];
    }
    const upstream = sendRequest(
      url,
      {method, headers, agent: false},
      reply => {
        reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
      },
    );
    onRequest?.(upstream);
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    url: getLoopbackUrl((server.address() as AddressInfo).port),
    setBackendReachable(isReachable: boolean) {
      isBackendReachable = isReachable;
      if (!isReachable) {
        server.closeAllConnections();
      }
    },
    close() {
      server.close().closeAllConnections();
    },
  };
}

export type DeviceProxy = Awaited<ReturnType<typeof startDeviceProxy>>;
