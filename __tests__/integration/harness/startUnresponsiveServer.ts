import { once } from 'node:events';
import { createServer } from 'node:net';

/** Accepts connections and never answers. */
export async function startUnresponsiveServer() {
  const server = createServer(socket => socket.unref())
    .listen(0, '127.0.0.1')
    .unref();
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}
