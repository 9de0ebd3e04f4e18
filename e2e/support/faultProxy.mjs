import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';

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
      if (fault === 'dropResponse') response.destroy();
      else if (fault === 'errorAfterServer') response.writeHead(502).end();
      else
        upstreamResponse.pipe(
          response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
        );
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
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
