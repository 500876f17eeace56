import { once } from 'node:events';
import { createServer } from 'node:http';

/** Serves `handler` and resolves to its `url` and a `close` function. Port 0 takes a free port. */
export async function listen(handler, { host = '127.0.0.1', port = 0 } = {}) {
  const server = createServer(handler).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://${host.includes(':') ? `[${host}]` : host}:${server.address().port}`,
    async close() {
      if (!server.listening) return;
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
