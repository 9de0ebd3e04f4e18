import { migrateToVersion2 } from './record/migrateToVersion2';
import { OPEN_ITEMS_COLLECTION } from './submissions/createOpenItems';
import { SUBMISSION_INDEX_COLLECTIONS } from './submissions/createSubmissionIndex';
import { UNLINKED_ITEMS_COLLECTION } from './submissions/createUnlinkedItems';

/**
 * The device storage's migrations, in ascending order of `version`. A released one never changes.
 *
 * @type {import('./storage/runMigrations').Migration[]}
 */
export const STORAGE_MIGRATIONS = [{ version: 2, buildChanges: migrateToVersion2 }];

// An opened statement stays readable offline: its PDF, and the queries of the screens that lead to it.
const STATEMENT_DOWNLOAD_ID = /^\/statements\//;
const STATEMENT_QUERY_ID = /^tanstack-query-\["(mailbox|statements)"/;

/** @type {import('./storage/runMigrations').Cache[]} */
export const STORAGE_CACHES = [
  { collection: 'cachedQueries', isRetained: (id) => STATEMENT_QUERY_ID.test(id) },
  { collection: 'downloads', isRetained: (id) => STATEMENT_DOWNLOAD_ID.test(id) },
  ...[...SUBMISSION_INDEX_COLLECTIONS, OPEN_ITEMS_COLLECTION, UNLINKED_ITEMS_COLLECTION].map(
    (collection) => ({
      collection,
      isRetained: () => false,
    }),
  ),
];
