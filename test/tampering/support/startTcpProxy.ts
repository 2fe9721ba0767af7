import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import {LOOPBACK_HOST} from '../../../dev/ports';

/** Forwards a free loopback port to `targetPort`, so that one phone's connections can be closed. */
export async function startTcpProxy(targetPort: number) {
  const sockets = new Set<Socket>();
  let isReachable = true;

  const server = createServer({noDelay: true}, socket => {
    if (!isReachable) {
      socket.resetAndDestroy();
      return;
    }
    const upstream = connect({
      host: LOOPBACK_HOST,
      port: targetPort,
      noDelay: true,
    });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  function setReachable(value: boolean) {
    isReachable = value;
    if (!isReachable) {
      sockets.forEach(socket => socket.destroy());
    }
  }

  return {
    port: (server.address() as AddressInfo).port,
    setReachable,
    close() {
      setReachable(false);
      server.close();
    },
  };
}
