/** An error whose message names the corrective action, so it is printed without a stack trace. */
export class UsageError extends Error {
  name = 'UsageError';
}
