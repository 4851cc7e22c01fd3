import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';

export const WEB_BUILD_DIRECTORY = process.env.WEB_BUILD_DIRECTORY ?? 'dist';

/** Serves `directory` as a single-page app on a free loopback port. */
export async function startStaticServer(directory = WEB_BUILD_DIRECTORY) {
  const server = createServer(sirv(directory, { single: true, dev: true, etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
