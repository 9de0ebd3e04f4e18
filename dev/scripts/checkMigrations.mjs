// Fails when the migrations, applied to an empty database, do not match the server's models.
import { createDatabaseIfMissing } from '../stack/database.mjs';
import { findBackendPython, runAlembic } from '../stack/python.mjs';
import { allocateTemporaryResources } from '../stack/temporaryStack.mjs';

const pythonPath = await findBackendPython();
const { databaseUrl, release } = await allocateTemporaryResources();
try {
  await createDatabaseIfMissing(databaseUrl);
  await runAlembic(pythonPath, databaseUrl, ['upgrade', 'head']);
  await runAlembic(pythonPath, databaseUrl, ['check']);
} finally {
  await release();
}
