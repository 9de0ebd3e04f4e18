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
  prescriptions,
  record,
  session,
  statements,
  submissionDraft,
  submissionIndex,
  submissionRows,
  sync,
  visits,
}) {
  function isAccountDeleted() {
    const { account, wasAccountLost } = session.store.getState();
    return !account && !wasAccountLost;
  }

  function assertServerAccess() {
    if (isAccountDeleted()) throw new AppError('account_deleted', 'session account=null');
    const { status } = session.store.getState();
    if (status !== 'signedIn') throw new AppError('invalid_token', `session status=${status}`);
    if (!deviceStatus.store.getState().isOnline)
      throw new AppError('network_unreachable', 'isOnline=false');
  }

  /** Returns the items of every page that arrives. They are deleted with their account. */
  async function listAllItems(run, name, listPage) {
    if (isAccountDeleted()) return [];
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

  function listDrafts() {
    const { type, foreign, note, files } = submissionDraft.store.getState();
    const draft = { type, foreign, note, files, status: 'draft', pageCount: countPages(files) };
    return files.length > 0 ? [draft] : [];
  }

  /** Returns the joined rows, the oldest first, and then the draft. It follows `loadRecord`. */
  async function loadSubmissions(run) {
    const name = run.t('dataExport.parts.submissions');
    run.reportProgress({ stage: 'listing', progress: 0 });
    await run.attempt(name, async () => {
      await submissionIndex.waitUntilRead();
      assertServerAccess();
      await submissionIndex.refresh();
      const { error } = submissionIndex.store.getState();
      if (error) throw error;
    });
    const { rows } = submissionRows.store.getState();
    const hasUnsupportedItems =
      submissionIndex.store.getState().unsupportedIds.size > 0 ||
      rows.some(({ unsupportedItemCount }) => unsupportedItemCount > 0);
    if (hasUnsupportedItems) run.addOmission({ name, reason: 'update' });
    return [...[...rows].reverse(), ...listDrafts()];
  }

  const loadStatements = (run) =>
    listAllItems(run, run.t('dataExport.parts.statements'), statements.listStatements);

  /** Returns the visits with their `prescriptions`, and without their media's secret URLs. */
  async function loadVisits(run) {
    const visitList = await listAllItems(run, run.t('dataExport.names.visits'), visits.listVisits);
    if (visitList.length === 0) return [];
    const name = run.t('visits.prescriptions.title');
    const prescriptionList = await listAllItems(run, name, prescriptions.listPrescriptions);
    return visitList.map(({ media: _media, ...visit }) => ({
      ...visit,
      prescriptions: prescriptionList.filter(({ visitId }) => visitId === visit.id),
    }));
  }

  async function loadRecord(run) {
    const loadedRecord = await run.attempt(run.t('dataExport.names.record'), async () => {
      await record.retryLoad();
      await record.waitUntilLoaded();
      if (sync.store.getState().missingPartitions.length > 0)
        run.addOmission({ name: run.t('dataExport.parts.missingLog'), reason: 'notSynced' });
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
    loadVisits,
    getAccount: () => session.store.getState().account,
    readLogEntries,
    readFile,
    readStatementFile: ({ id }) => readFile(statements.getFile(id)),
  };
}
