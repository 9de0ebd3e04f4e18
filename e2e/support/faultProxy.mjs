import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';

import { buildUrl, LOOPBACK_ADDRESS } from '../../dev/stack/ports.mjs';

/**
 * Starts a proxy to `targetUrl`. For each request, `chooseFault()` returns 'dropRequest',
 * 'dropResponse', 'errorBeforeServer', 'errorAfterServer', or anything else for no fault.
 */
export async function startFaultProxy(targetUrl, chooseFault) {
  function forwardRequest(request, response, fault) {
    const { method, headers } = request;
    const upstreamRequest = createRequest(new URL(request.url, targetUrl), { method, headers });
    upstreamRequest.on('error', () => response.destroy());
    upstreamRequest.on('response', (upstreamResponse) => {
      if (fault === 'dropResponse') {
        response.destroy();
      } else if (fault === 'errorAfterServer') {
        response.writeHead(502).end();
      } else {
        response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
        upstreamResponse.pipe(response);
      }
    });
    response.on('close', () => upstreamRequest.destroy());
    request.pipe(upstreamRequest);
    if (fault === 'dropRequest') request.once('data', () => response.destroy());
  }

  const server = createServer((request, response) => {
    const fault = chooseFault();
    if (fault === 'errorBeforeServer') response.writeHead(503).end();
    else forwardRequest(request, response, fault);
  });
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');

  return {
    url: buildUrl(server.address().port),
    stop: () => server.close().closeAllConnections(),
  };
}
