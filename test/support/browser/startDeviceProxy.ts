import type {ClientRequest} from 'node:http';
import {getLoopbackUrl} from '../../../dev/ports';
import {startProxy} from '../network/startProxy';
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

  function isAllowed(url: string) {
    const allowedOrigins = isBackendReachable
      ? [APP_ORIGIN, ...BACKEND_ORIGINS]
      : [APP_ORIGIN];
    return allowedOrigins.some(origin => url.startsWith(`${origin}/`));
  }

  const proxy = await startProxy(
    url => (isAllowed(url) ? url : null),
    onRequest,
  );
  return {
    ...proxy,
    setBackendReachable(isReachable: boolean) {
      isBackendReachable = isReachable;
      if (!isReachable) {
        proxy.closeConnections();
      }
    },
  };
}

export type DeviceProxy = Awaited<ReturnType<typeof startDeviceProxy>>;
