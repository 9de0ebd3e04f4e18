import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';

import { DEFAULT_SCENARIO } from './scenario.mjs';

const EMPTY_STATE = { version: 1, visits: [], redemptions: [], takenSlots: [] };

/** The scenario is not stored, so that a restart resets outcome=outage. */
export function loadState(statePath) {
  const storedState = existsSync(statePath)
    ? JSON.parse(readFileSync(statePath, 'utf8'))
    : structuredClone(EMPTY_STATE);
  return { ...storedState, scenario: { ...DEFAULT_SCENARIO }, visitRequests: [] };
}

export function saveState(statePath, { scenario, visitRequests, ...storedState }) {
  const temporaryPath = `${statePath}.tmp`;
  writeFileSync(temporaryPath, JSON.stringify(storedState));
  renameSync(temporaryPath, statePath);
}
