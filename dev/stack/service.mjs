import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { UsageError } from './UsageError.mjs';
import { waitUntil } from './waitUntil.mjs';

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 10_000;

async function isHealthy(healthUrl) {
  try {
    return (await fetch(healthUrl)).ok;
  } catch {
    return false;
  }
}

/** Manages one server process, which can be stopped and started again on the same port. */
export function createService({ name, command, args, healthUrl, cwd, env, isInteractive = false }) {
  let child;
  let exitPromise;

  const isRunning = () => child?.exitCode === null && child.signalCode === null;

  return {
    name,

    get pid() {
      return child.pid;
    },

    async start() {
      child = spawn(command, args.map(String), {
        cwd,
        env: { ...process.env, ...env },
        stdio: isInteractive ? 'inherit' : ['ignore', 'pipe', 'inherit'],
      });
      child.stdout?.on('data', (chunk) => process.stdout.write(chunk));
      exitPromise = once(child, 'exit');
      await waitUntil(() => !isRunning() || isHealthy(healthUrl), {
        description: `${name} at ${healthUrl}`,
        timeoutMs: START_TIMEOUT_MS,
      });
      if (!isRunning()) throw new UsageError(`${name} did not start. See its output above.`);
    },

    /** Resolves with the exit code, which is null after a signal. */
    async waitForExit() {
      const [exitCode] = await exitPromise;
      return exitCode;
    },

    async stop(signal = 'SIGTERM') {
      if (!isRunning()) return;
      child.kill(signal);
      const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
      await exitPromise;
      clearTimeout(killTimer);
    },
  };
}
