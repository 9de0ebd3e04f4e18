// Writes backend/openapi.json, then derives the app's zod schemas from it.
import { execFileSync } from 'node:child_process';
import { renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createClient } from '@hey-api/openapi-ts';

import { BACKEND_DIRECTORY, MOBILE_DIRECTORY } from '../stack/paths.mjs';

const OPENAPI_PATH = path.join(BACKEND_DIRECTORY, 'openapi.json');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'src/api/generated');

const openApiDocument = execFileSync('poetry', ['run', 'python', '-m', 'tilia.openapi'], {
  cwd: BACKEND_DIRECTORY,
});
writeFileSync(OPENAPI_PATH, openApiDocument);

await createClient({
  input: OPENAPI_PATH,
  output: { path: OUTPUT_DIRECTORY, entryFile: false },
  plugins: [
    {
      name: 'zod',
      dates: { offset: true },
      requests: false,
      responses: false,
    },
  ],
  logs: { file: false, level: 'silent' },
});
// The zod plugin's output contains no TypeScript syntax.
renameSync(path.join(OUTPUT_DIRECTORY, 'zod.gen.ts'), path.join(OUTPUT_DIRECTORY, 'schemas.js'));
