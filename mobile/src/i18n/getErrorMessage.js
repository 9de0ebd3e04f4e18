/** Maps an error to the user's text: by its code, then by its HTTP status. */
export function getErrorMessage(error, t) {
  const statusKey = error?.status >= 500 ? 'errors.service_unavailable' : 'errors.unknown';
  return t([`errors.${error?.code}`, statusKey], { ...error?.values });
}
