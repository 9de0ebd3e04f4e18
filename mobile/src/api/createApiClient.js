import axios from 'axios';

import { ApiError, toApiError } from './ApiError';
import { zSessionTokens } from './generated/schemas';
import { parseResponse } from './parseResponse';
import { SECRET_NAMES } from '../constants/secretNames';

const REQUEST_TIMEOUT_MS = 20_000;
const TRANSFER_TIMEOUT_MS = 300_000;

/** The app's only HTTP client. Each request function takes an axios request configuration. */
export function createApiClient({ apiUrl, httpTransport, binaryHttpTransport, secrets }) {
  // No default Content-Type: axios would serialise FormData as JSON.
  const httpClient = axios.create({
    baseURL: apiUrl,
    adapter: httpTransport,
    timeout: REQUEST_TIMEOUT_MS,
  });
  const refusalListeners = new Set();
  const outcomeListeners = new Set();
  let accessToken = null;
  let pendingRefresh = null;

  const reportOutcome = (outcome) => outcomeListeners.forEach((listener) => listener(outcome));

  async function requestPublic(config) {
    try {
      const response = await httpClient.request(config);
      reportOutcome({ hasResponse: true });
      return response;
    } catch (error) {
      reportOutcome({ hasResponse: Boolean(error.response) });
      throw toApiError(error);
    }
  }

  async function setTokens(tokens) {
    await secrets.setItem(SECRET_NAMES.refreshToken, tokens.refreshToken);
    accessToken = tokens.accessToken;
  }

  async function clearTokens() {
    accessToken = null;
    await secrets.deleteItem(SECRET_NAMES.refreshToken);
  }

  // A sign-out or a new sign-in during a refresh makes that refresh's outcome obsolete.
  async function assertCurrentSession(refreshToken) {
    if (!refreshToken || refreshToken !== (await secrets.getItem(SECRET_NAMES.refreshToken))) {
      throw new ApiError({
        code: 'invalid_token',
        status: 401,
        message: 'refreshToken is missing or was replaced',
      });
    }
  }

  async function refreshTokens() {
    const refreshToken = await secrets.getItem(SECRET_NAMES.refreshToken);
    await assertCurrentSession(refreshToken);
    try {
      const response = await requestPublic({
        method: 'post',
        url: '/session/refresh',
        data: { refreshToken },
      });
      await assertCurrentSession(refreshToken);
      await setTokens(zSessionTokens.parse(response.data));
      return accessToken;
    } catch (error) {
      await assertCurrentSession(refreshToken);
      if (error.status === 401) {
        await clearTokens();
        refusalListeners.forEach((listener) => listener(error.code));
      }
      // A proxy's 4xx for the refresh says nothing about the request that waits for it.
      throw error.isPermanent
        ? new ApiError({
            code: 'service_unavailable',
            message: `The refresh failed with status=${error.status}`,
          })
        : error;
    }
  }

  /** Returns a token other than `rejectedToken`. Concurrent callers share one refresh. */
  async function getAccessToken({ rejectedToken } = {}) {
    if (accessToken && accessToken !== rejectedToken) return accessToken;
    pendingRefresh ??= refreshTokens().finally(() => {
      pendingRefresh = null;
    });
    return pendingRefresh;
  }

  function requestWithToken(config, token) {
    return requestPublic({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    });
  }

  async function request(config) {
    const token = await getAccessToken();
    try {
      return await requestWithToken(config, token);
    } catch (error) {
      if (error.status !== 401) throw error;
      return requestWithToken(config, await getAccessToken({ rejectedToken: token }));
    }
  }

  async function requestJson(responseSchema, config) {
    const response = await request(config);
    return parseResponse(responseSchema, response.data);
  }

  /** For a request or response body of bytes. The response's `data` is an ArrayBuffer. */
  async function requestBinary({ timeout = TRANSFER_TIMEOUT_MS, ...config }) {
    // On Android, Expo's fetch never settles if the connection drops during the response body.
    let timeoutId;
    const deadline = new Promise((_resolve, reject) => {
      const message = `No complete response within timeout=${timeout} ms`;
      timeoutId = setTimeout(
        () => reject(new ApiError({ code: 'network_unreachable', message })),
        timeout,
      );
    });
    const response = request({
      ...config,
      timeout,
      adapter: binaryHttpTransport,
      responseType: 'arraybuffer',
    });
    try {
      return await Promise.race([response, deadline]);
    } finally {
      clearTimeout(timeoutId);
    }
  }

  async function downloadBytes(url) {
    const response = await requestBinary({ url });
    return new Uint8Array(response.data);
  }

  /** Calls `listener(errorCode)` when the server refuses the refresh token. */
  function subscribeToSessionRefusal(listener) {
    refusalListeners.add(listener);
    return () => refusalListeners.delete(listener);
  }

  /** Calls `listener({ hasResponse })` after each request. An error status is a response too. */
  function subscribeToRequestOutcomes(listener) {
    outcomeListeners.add(listener);
    return () => outcomeListeners.delete(listener);
  }

  return {
    request,
    requestBinary,
    requestJson,
    requestPublic,
    requestWithToken,
    downloadBytes,
    getAccessToken,
    setTokens,
    clearTokens,
    subscribeToRequestOutcomes,
    subscribeToSessionRefusal,
  };
}
