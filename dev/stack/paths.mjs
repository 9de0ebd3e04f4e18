import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
export const DATA_DIRECTORY = path.resolve(
  ROOT_DIRECTORY,
  process.env.TILIA_DATA_DIRECTORY || 'dev/.data',
);

/** Returns the script behind a package's command. Run without npx, it receives signals directly. */
export function resolvePackageBinary(packageName) {
  const manifestPath = require.resolve(`${packageName}/package.json`);
  return path.join(path.dirname(manifestPath), require(manifestPath).bin[packageName]);
}
