import { randomUUID } from 'node:crypto';

const NOT_FOUND = [404, { code: 'not_found' }];

const toArrayBuffer = (bytes) => bytes.slice().buffer;

/** The `/sync` routes of one account in memory. `blob` is `{ bytes, etag }` or null. */
export function createFakeSyncServer() {
  const server = { blob: null, attachments: new Map(), setBlob, connect, createBackup };

  function setBlob(bytes) {
    server.blob = { bytes, etag: `"${randomUUID()}"` };
  }

  /** Returns a function that rolls the server back to its present content. */
  function createBackup() {
    const { blob } = server;
    const attachments = [...server.attachments];
    return () => Object.assign(server, { blob, attachments: new Map(attachments) });
  }

  function handleBlobRequest({ method, headers, data }) {
    const { blob } = server;
    if (method === 'delete') {
      Object.assign(server, { blob: null, attachments: new Map() });
      return [204];
    }
    if (method === 'put') {
      if (headers['If-Match'] !== blob?.etag) return [412, { code: 'revision_conflict' }];
      setBlob(new Uint8Array(data));
      return [204, null, { etag: server.blob.etag }];
    }
    if (!blob) return NOT_FOUND;
    if (headers['If-None-Match'] === blob.etag) return [304];
    return [200, toArrayBuffer(blob.bytes), { etag: blob.etag }];
  }

  function handleAttachmentRequest({ method, url, data }) {
    const { attachments } = server;
    const id = url.split('/')[3];
    if (!id) return [200, { ids: [...attachments.keys()] }];
    if (method === 'get') {
      return attachments.has(id) ? [200, toArrayBuffer(attachments.get(id))] : NOT_FOUND;
    }
    if (!server.blob) return NOT_FOUND;
    if (method === 'put') attachments.set(id, new Uint8Array(data));
    else attachments.delete(id);
    return [204];
  }

  /**
   * Serves one phone's axios mock. `requests` logs lines such as "GET /sync/blob 304".
   * `interceptOnce(prefix, interceptor)` lets `interceptor(respond)` answer the next request whose
   * line starts with `prefix`.
   */
  function connect(axiosMock) {
    const requests = [];
    const interceptors = new Map();
    axiosMock.onAny(/^\/sync\//).reply(async (config) => {
      const requestLine = `${config.method.toUpperCase()} ${config.url}`;
      const respond = () =>
        config.url === '/sync/blob' ? handleBlobRequest(config) : handleAttachmentRequest(config);
      const prefix = [...interceptors.keys()].find((key) => requestLine.startsWith(key));
      const interceptor = interceptors.get(prefix);
      interceptors.delete(prefix);
      const response = interceptor ? await interceptor(respond) : respond();
      requests.push(`${requestLine} ${response[0]}`);
      return response;
    });
    return { requests, interceptors, interceptOnce: (...entry) => interceptors.set(...entry) };
  }

  return server;
}

/** An interceptor: the server handles the request, and the phone never learns of it. */
export function dropResponse(respond) {
  respond();
  throw new Error('Network Error');
}
