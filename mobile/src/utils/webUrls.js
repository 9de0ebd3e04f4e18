const WEB_PROTOCOLS = ['https:', 'http:'];

/** Returns the parsed `url`, or null unless it is an absolute HTTP or HTTPS URL. */
function parseWebUrl(url) {
  try {
    const parsedUrl = new URL(url);
    return WEB_PROTOCOLS.includes(parsedUrl.protocol) ? parsedUrl : null;
  } catch {
    return null;
  }
}

/** Whether both URLs are web URLs with the same scheme, host and port. */
export function isSameOrigin(url, otherUrl) {
  const origin = parseWebUrl(url)?.origin;
  return origin !== undefined && origin === parseWebUrl(otherUrl)?.origin;
}

/** `url` must use HTTPS, unless `apiUrl` is plain HTTP too, which no release build accepts. */
export function isAllowedPartnerUrl(url, apiUrl) {
  return ['https:', new URL(apiUrl).protocol].includes(parseWebUrl(url)?.protocol);
}
