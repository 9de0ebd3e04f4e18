import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

// With these, Expo's command line needs neither a network nor an account.
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Returns the values of dev/backend.env, overridden by environment variables of the same name. */
export function loadBackendSettings() {
  const defaults = parseEnv(readFileSync(new URL('../backend.env', import.meta.url), 'utf8'));
  return Object.fromEntries(
    Object.entries(defaults).map(([name, value]) => [name, process.env[name] || value]),
  );
}
