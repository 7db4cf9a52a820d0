import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import { onTestFinished } from 'vitest';

/** Listens on a free port until the current test finishes. */
export async function listenOnLoopback(server: Server) {
  const sockets: Socket[] = [];
  server.on('connection', (socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function destroyConnections() {
    for (const socket of sockets.splice(0)) socket.destroy();
  }
  onTestFinished(() => {
    server.close();
    destroyConnections();
  });
  return { port: (server.address() as AddressInfo).port, destroyConnections };
}
