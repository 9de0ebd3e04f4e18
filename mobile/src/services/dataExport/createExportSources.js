import { EMPTY_ENTRIES } from '../../domain/record/entries';
import { listLogPartitions } from '../../domain/record/partitions';
import { createEntry, groupByEntryId } from '../../domain/record/versions';
import { countPages } from '../../domain/submissions/submissions';
import { AppError } from '../../utils/AppError';
import { mapWithoutBlocking } from '../../utils/mapWithoutBlocking';
import { sortByKey } from '../../utils/sortByKey';

/**
 * Reads what an export holds, and changes neither read states nor the download cache.
 *
 * The `load` functions take the `run` of one export: `run.attempt(name, read)` resolves to the
 * result of `read`, or to undefined after noting that `name` is not included.
 */
export function createExportSources({
  deviceStatus,
  media,
  record,
  session,
  statements,
  submissionApi,
  submissionDraft,
  uploadQueue,
}) {
  function assertServerAccess() {
    const { status } = session.store.getState();
    if (status !== 'signedIn') throw new AppError('invalid_token', `session status=${status}`);
    if (!deviceStatus.store.getState().isOnline)
      throw new AppError('network_unreachable', 'isOnline=false');
  }

  /** Returns the items of every page that arrives. */
  async function listAllItems(run, name, listPage) {
    const items = [];
    let hasUnsupportedItems = false;
    let cursor;
    do {
      const page = await run.attempt(name, () => {
        assertServerAccess();
        return listPage({ cursor });
      });
      items.push(...(page?.items ?? []));
      hasUnsupportedItems ||= page?.unsupportedItemCount > 0;
      cursor = page?.nextCursor;
    } while (cursor);
    if (hasUnsupportedItems) run.addOmission({ name, reason: 'update' });
    return items;
  }

  function listLocalSubmissions() {
    const draft = submissionDraft.store.getState();
    const drafts = draft.files.length > 0 ? [draft] : [];
    return [
      ...uploadQueue.store.getState().submissions,
      ...drafts.map((item) => ({ ...item, status: 'draft', pageCount: countPages(item.files) })),
    ];
  }

  /** Returns the server's and the phone's submissions, each once, the oldest first. */
  async function loadSubmissions(run) {
    // Read first, since a submission leaves the queue once the server lists it.
    const submissionsById = new Map(listLocalSubmissions().map((item) => [item.id, item]));
    const listName = run.t('dataExport.parts.submissions');
    const items = await listAllItems(run, listName, submissionApi.listSubmissions);
    for (const [index, item] of items.entries()) {
      run.reportProgress({ stage: 'listing', progress: index / items.length });
      const name = run.t('dataExport.parts.submission', { reference: item.reference });
      const detail = await run.attempt(name, () => {
        assertServerAccess();
        return submissionApi.getSubmission(item.id);
      });
      if (detail?.unsupportedItemCount > 0) run.addOmission({ name, reason: 'update' });
      submissionsById.set(
        item.id,
        detail ?? { files: [], ...submissionsById.get(item.id), ...item },
      );
    }
    return sortByKey([...submissionsById.values()], ({ createdAt }) =>
      new Date(createdAt ?? Date.now()).toISOString(),
    );
  }

  const loadStatements = (run) =>
    listAllItems(run, run.t('dataExport.parts.statements'), statements.listStatements);

  async function loadRecord(run) {
    const loadedRecord = await run.attempt(run.t('dataExport.names.record'), async () => {
      await record.retryLoad();
      await record.waitUntilLoaded();
      return {
        entries: record.store.getState().entries,
        logPartitions: listLogPartitions(record.listPartitions()).reverse(),
      };
    });
    return loadedRecord ?? { entries: EMPTY_ENTRIES, logPartitions: [] };
  }

  async function readLogEntries(partition) {
    const { versions } = await record.getSnapshot(partition);
    const entryList = await mapWithoutBlocking([...groupByEntryId(versions).values()], createEntry);
    return sortByKey(entryList, ({ id }) => id);
  }

  async function readFile(file) {
    const { missingFileIds, damagedFileIds } = record.store.getState();
    if (missingFileIds.has(file.id) && !damagedFileIds.has(file.id))
      throw new AppError('file_not_synced', `The file id=${file.id} is not on this phone`);
    return media.readBytesWithoutCaching(file, { beforeDownload: assertServerAccess });
  }

  return {
    loadRecord,
    loadSubmissions,
    loadStatements,
    readLogEntries,
    readFile,
    readStatementFile: ({ id }) => readFile(statements.getFile(id)),
  };
}
