import path from 'node:path';

import { Argument } from 'commander';

/** The argument is variadic, so that a policy number with spaces needs no quotes. */
export function createPolicyNumberArgument() {
  return new Argument('<policy-number...>', 'such as KV 4821 0937').argParser((word, previous) =>
    previous ? `${previous} ${word}` : word,
  );
}

/** npm runs scripts in the project's root, and passes the user's directory as INIT_CWD. */
export function resolveUserPath(userPath) {
  return path.resolve(process.env.INIT_CWD ?? '.', userPath);
}

/** Returns null unless `euros` is an amount such as 185.50 or -5,47. */
export function parseCents(euros) {
  return /^-?\d+([.,]\d{1,2})?$/.test(euros)
    ? Math.round(Number(euros.replace(',', '.')) * 100)
    : null;
}
