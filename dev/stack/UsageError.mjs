/** An error whose message says what to do, so it is printed without a stack trace. */
export class UsageError extends Error {
  name = 'UsageError';
}
