import { createHash, randomUUID } from 'node:crypto';

const NOT_FOUND = [404, { code: 'not_found' }];

const toArrayBuffer = (bytes) => bytes.slice().buffer;

/** The `/sync` routes of one account in memory. `blob`, and each of `months`, is `{ bytes, etag }`. */
export function createFakeSyncServer() {
  const server = {
    blob: null,
    months: new Map(),
    attachments: new Map(),
    setBlob,
    connect,
    createBackup,
  };

  function setBlob(bytes) {
    server.blob = { bytes, etag: `"${randomUUID()}"` };
  }

  /** Returns a function that rolls the server back to its present content. */
  function createBackup() {
    const { blob } = server;
    const months = [...server.months];
    const attachments = [...server.attachments];
    return () =>
      Object.assign(server, { blob, months: new Map(months), attachments: new Map(attachments) });
  }

  function handleBlobRequest({ method, headers, data }) {
    const { blob } = server;
    if (method === 'delete') {
      Object.assign(server, { blob: null, months: new Map(), attachments: new Map() });
      return [204];
    }
    if (method === 'put') {
      if (headers['If-Match'] !== blob?.etag) return [412, { code: 'revision_conflict' }];
      setBlob(new Uint8Array(data));
      return [204, null, { etag: server.blob.etag }];
    }
    if (!blob) return NOT_FOUND;
    return [200, toArrayBuffer(blob.bytes), { etag: blob.etag }];
  }

  function listPartitions({ headers }) {
    const blobs = server.blob ? [['entries', server.blob], ...server.months] : [];
    const items = blobs.map(([name, { etag }]) => ({ name, revision: etag.replaceAll('"', '') }));
    const etag = `"${createHash('sha256').update(JSON.stringify(items)).digest('hex')}"`;
    return headers['If-None-Match'] === etag ? [304] : [200, { items }, { etag }];
  }

  function handleMonthRequest({ method, url, headers, params, data }) {
    const name = url.split('/')[3];
    const month = server.months.get(name);
    if (method === 'get')
      return month ? [200, toArrayBuffer(month.bytes), { etag: month.etag }] : NOT_FOUND;
    if (
      headers['If-Match'] !== month?.etag ||
      `"${params.entriesRevision}"` !== server.blob?.etag
    ) {
      return [412, { code: 'revision_conflict' }];
    }
    const etag = `"${randomUUID()}"`;
    server.months.set(name, { bytes: new Uint8Array(data), etag });
    return [204, null, { etag }];
  }

  function handleRequest(config) {
    if (config.url === '/sync/blob') return handleBlobRequest(config);
    if (config.url === '/sync/partitions') return listPartitions(config);
    return config.url.startsWith('/sync/partitions/')
      ? handleMonthRequest(config)
      : handleAttachmentRequest(config);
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
   * Serves one phone's axios mock. `requests` logs lines such as "GET /sync/blob 200".
   * `interceptOnce(prefix, interceptor)` lets `interceptor(respond)` answer the next request whose
   * line starts with `prefix`.
   */
  function connect(axiosMock) {
    const requests = [];
    const interceptors = new Map();
    axiosMock.onAny(/^\/sync\//).reply(async (config) => {
      const requestLine = `${config.method.toUpperCase()} ${config.url}`;
      const respond = () => handleRequest(config);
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

/** An interceptor: the request never reaches the server. */
export const failRequest = () => Promise.reject(new Error('Network Error'));
