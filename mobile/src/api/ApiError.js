import { AppError } from '../utils/AppError';

const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

/** A failed request. `status` is undefined when no response arrived. */
export class ApiError extends AppError {
  constructor({ code, message, status, retryAfterSeconds = 0 }) {
    super(code, message, { values: { count: Math.max(1, Math.ceil(retryAfterSeconds / 60)) } });
    this.name = 'ApiError';
    this.status = status;
    this.retryAfterMs = retryAfterSeconds * 1000;
  }

  /** Whether the server refused the request's content, so that repeating it cannot succeed. */
  get isPermanent() {
    return (
      this.status >= 400 && this.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(this.status)
    );
  }
}

function readErrorBody({ data, headers, config }) {
  const isUnparsedJson =
    config.responseType === 'arraybuffer' &&
    headers['content-type']?.startsWith('application/json');
  return isUnparsedJson ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Converts an axios error, leaving out its request, which holds the token and the body. */
export function toApiError({ response, message }) {
  if (!response) return new ApiError({ code: 'network_unreachable', message });
  const body = readErrorBody(response);
  return new ApiError({
    code: body?.code,
    message: body?.detail ?? message,
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after']) || 0,
  });
}
