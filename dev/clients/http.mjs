export class HttpError extends Error {
  name = 'HttpError';

  constructor(requestLine, status, body) {
    const description = body?.code ? `${body.code}: ${body.detail}` : String(body);
    super(`${requestLine} failed with status=${status} ${description}`);
    this.status = status;
    this.code = body?.code;
  }
}

function omitUndefined(fields) {
  return Object.entries(fields).filter(([, value]) => value !== undefined);
}

async function readBody(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return isJson && bytes.length > 0 ? JSON.parse(bytes) : bytes;
}

/** Builds a multipart body. A file is `{name, mimeType, buffer}`; an array repeats its field. */
export function buildFormData(fields) {
  const formData = new FormData();
  for (const [name, values] of omitUndefined(fields)) {
    for (const value of [values].flat()) {
      formData.append(
        name,
        value.buffer ? new File([value.buffer], value.name, { type: value.mimeType }) : value,
      );
    }
  }
  return formData;
}

/** Each method resolves with the parsed JSON or a Buffer, and throws HttpError unless 2xx. */
export function createHttpClient(baseUrl, bearerToken) {
  async function sendRequest(method, path, { query = {}, body } = {}) {
    const url = new URL(path, baseUrl);
    for (const [name, value] of omitUndefined(query)) url.searchParams.set(name, value);
    const isJson = body?.constructor === Object;
    const response = await fetch(url, {
      method,
      headers: {
        // A reused connection can be closed by the server's idle timeout in mid-request.
        Connection: 'close',
        ...(bearerToken && { Authorization: `Bearer ${bearerToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const responseBody = await readBody(response);
    if (!response.ok) throw new HttpError(`${method} ${path}`, response.status, responseBody);
    return responseBody;
  }

  return {
    get: (path, query) => sendRequest('GET', path, { query }),
    post: (path, body) => sendRequest('POST', path, { body }),
    put: (path, body) => sendRequest('PUT', path, { body }),
    patch: (path, body) => sendRequest('PATCH', path, { body }),
    delete: (path) => sendRequest('DELETE', path),

    /** Follows `nextCursor` and returns the items of every page. */
    async listItems(path, query) {
      const items = [];
      let cursor;
      do {
        const page = await sendRequest('GET', path, { query: { ...query, cursor } });
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
  };
}
