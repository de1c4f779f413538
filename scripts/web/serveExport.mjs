import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves the web export in `directory` on a free loopback port. Returns `{ baseURL, close }`. */
export async function serveExport(directory) {
  const server = createServer(sirv(directory, { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    baseURL: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
