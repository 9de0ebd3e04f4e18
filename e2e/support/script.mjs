import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from '../../dev/stack/paths.mjs';

/** Starts a Node script. `result` resolves with its `exitCode`, `stdout` and `stderr`. */
export function spawnScript(scriptPath, args, env) {
  const child = spawn(process.execPath, [scriptPath, ...args], {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const name of Object.keys(output)) {
    child[name].setEncoding('utf8').on('data', (text) => {
      output[name] += text;
    });
  }
  const result = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));

  function waitForOutput(expectedText) {
    return new Promise((resolve, reject) => {
      child.stdout.on('data', () => output.stdout.includes(expectedText) && resolve(output.stdout));
      result.then(() =>
        reject(new Error(`${scriptPath} exited before "${expectedText}": ${output.stderr}`)),
      );
    });
  }

  function interrupt() {
    child.kill('SIGINT');
    return result;
  }

  return { result, waitForOutput, interrupt };
}
