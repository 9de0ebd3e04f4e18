import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { BACKEND_DIRECTORY } from './paths.mjs';
import { UsageError } from './UsageError.mjs';

const execFileAsync = promisify(execFile);

// Container images often disable the bytecode cache, which adds seconds to every start.
export const PYTHON_ENVIRONMENT = { PYTHONDONTWRITEBYTECODE: '' };

const PRINT_EXECUTABLE = 'import sys, tilia, uvicorn; print(sys.executable)';

/** Returns the interpreter of the Poetry environment that holds the server's packages. */
export async function findBackendPython() {
  try {
    const { stdout } = await execFileAsync('poetry', ['run', 'python', '-c', PRINT_EXECUTABLE], {
      cwd: BACKEND_DIRECTORY,
    });
    return stdout.trim();
  } catch (error) {
    throw new UsageError(
      error.code === 'ENOENT'
        ? 'Poetry is not on PATH. Install it (https://python-poetry.org/docs/), then run: poetry -C backend install'
        : "The server's packages are not installed. Run: poetry -C backend install",
      { cause: error },
    );
  }
}

export async function runAlembic(pythonPath, databaseUrl, args) {
  try {
    await execFileAsync(pythonPath, ['-m', 'alembic', ...args], {
      cwd: BACKEND_DIRECTORY,
      env: { ...process.env, ...PYTHON_ENVIRONMENT, DATABASE_URL: databaseUrl },
    });
  } catch (error) {
    // Migrations import the whole server, so they are the first to miss a newly added package.
    if (!error.stderr?.includes('ModuleNotFoundError')) throw error;
    throw new UsageError("The server's packages are out of date. Run: poetry -C backend install", {
      cause: error,
    });
  }
}
