import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { testDatabaseUrl } from './database.js';

/** Starts a TCP proxy to the test database, through which a test can cause an outage. */
export async function startDatabaseProxy(scope) {
  const target = new URL(testDatabaseUrl);
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    const upstream = connect({ host: target.hostname, port: target.port || 5432, noDelay: true });
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  scope.after(() => proxy.close());

  const proxyUrl = new URL(target);
  proxyUrl.host = `127.0.0.1:${proxy.address().port}`;
  return {
    url: proxyUrl.href,
    startOutage() {
      isAvailable = false;
      sockets.forEach((socket) => socket.destroy());
    },
    endOutage() {
      isAvailable = true;
    },
  };
}
