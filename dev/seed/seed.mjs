// Every step can be repeated, so the next start completes an interrupted seed.
import {
  FAMILY_COVERAGE,
  FULL_ACCOUNT,
  PASSWORD,
  SUPPLEMENTARY_ACCOUNT,
  UNREGISTERED_CONTRACTS,
} from './contracts.mjs';
import { seedStatements } from './statements.mjs';
import { seedSubmissions } from './submissions.mjs';
import { createBackofficeClient } from '../clients/backoffice.mjs';
import {
  activateAccount,
  registerPolicyholder,
  signInPolicyholder,
} from '../clients/policyholder.mjs';
import { withDatabaseClient } from '../stack/database.mjs';

// An empty schema marks a completed seed. Unlike a table, Alembic ignores it.
const MARKER_SCHEMA = 'seed_completed';

async function seedAccount(endpoints, database, { contract, userId, email }) {
  await createBackofficeClient(endpoints).putContract(contract);
  const letter = await registerPolicyholder(endpoints, contract);
  if (letter) {
    // The API generates a random user ID, but the logins in dev/README.md are fixed.
    await database.query(
      "UPDATE accounts SET user_id = $2, created_at = now() - interval '1 year' WHERE user_id = $1",
      [letter.userId, userId],
    );
    await activateAccount(endpoints, { ...letter, userId }, PASSWORD);
  }
  // A letter from today would block a new one, which account recovery needs, for 24 hours.
  await database.query(
    'UPDATE letters SET queued_at = created_at FROM accounts WHERE accounts.id = account_id AND user_id = $1',
    [userId],
  );
  return { ...contract, ...(await signInPolicyholder(endpoints, userId, PASSWORD)), email };
}

/**
 * Gives `policyholder` the family's tariffs, the documents of the year before `now`, and a mailbox
 * at its `email`.
 */
export function seedHistory(endpoints, policyholder, { language = 'en', now = new Date() } = {}) {
  return withDatabaseClient(endpoints.databaseUrl, async (database) => {
    const backoffice = createBackofficeClient(endpoints);
    const contract = await backoffice.getContract(policyholder.policyNumber);
    await backoffice.putContract({
      ...contract,
      ...FAMILY_COVERAGE,
      tariffsValidFrom: '2020-01-01',
    });
    const seedContext = { backoffice, database, policyholder, language, now };
    const submissions = await seedSubmissions(seedContext);
    const { emailVerified } = await policyholder.api.patch('/mailbox', {
      notifyOnStatement: false,
    });
    if (!emailVerified) await policyholder.enableMailbox(policyholder.email);
    await seedStatements(seedContext, submissions);
    await policyholder.api.patch('/mailbox', { notifyOnStatement: true });
  });
}

/** Seeds the development database once. Later calls keep whatever was changed since. */
export function seedDatabase(endpoints) {
  return withDatabaseClient(endpoints.databaseUrl, async (database) => {
    const { rowCount } = await database.query('SELECT FROM pg_namespace WHERE nspname = $1', [
      MARKER_SCHEMA,
    ]);
    if (rowCount > 0) return;

    console.log('Adding sample data…');
    const backoffice = createBackofficeClient(endpoints);
    for (const contract of UNREGISTERED_CONTRACTS) await backoffice.putContract(contract);
    await seedAccount(endpoints, database, SUPPLEMENTARY_ACCOUNT);
    await seedHistory(endpoints, await seedAccount(endpoints, database, FULL_ACCOUNT));
    await database.query(`CREATE SCHEMA ${MARKER_SCHEMA}`);
  });
}
