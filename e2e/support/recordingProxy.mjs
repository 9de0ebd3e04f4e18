import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { buildUrl, LOOPBACK_ADDRESS } from '../../dev/stack/ports.mjs';

/**
 * Starts a TCP proxy to `targetUrl` that records what clients send. Playwright's own request events
 * omit a body that contains a file.
 */
export async function startRecordingProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const connections = [];
  const server = createServer((socket) => {
    const upstream = connect(port, hostname);
    const chunks = [];
    connections.push({ socket, chunks });
    socket.on('data', (chunk) => chunks.push(chunk));
    socket.on('error', () => {}).on('close', () => upstream.destroy());
    upstream.on('error', () => socket.destroy());
    socket.pipe(upstream).pipe(socket);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    url: buildUrl(server.address().port),
    getSentBytes: () => Buffer.concat(connections.flatMap(({ chunks }) => chunks)),
    stop() {
      server.close();
      connections.forEach(({ socket }) => socket.destroy());
    },
  };
}
