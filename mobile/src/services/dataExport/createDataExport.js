import { strToU8 } from 'fflate';

import { createExportRun } from './createExportRun';
import { createPathAllocator } from '../../domain/archivePaths';
import { groupDamagedRows } from '../../domain/damagedRows';
import { buildInvoiceCsv } from '../../domain/dataExport/invoiceList';
import { describeEntry, describeSubmission, serializeJsonList } from '../../domain/dataExport/json';
import { layOutRecord, layOutStatements, layOutSubmissions } from '../../domain/dataExport/layout';
import { buildVisitText } from '../../domain/dataExport/visitList';
import { getInvoices } from '../../domain/invoices/invoices';
import { listPartitionEntries, updateEntries } from '../../domain/record/entries';
import { ENTRIES_PARTITION } from '../../domain/record/partitions';
import { isUnscheduled } from '../../domain/reminders/careLog';
import { toCalendarDate } from '../../utils/dates';
import { createTemporaryArchive } from '../media/createTemporaryArchive';
import { assertWithinZipLimits } from '../media/zipWriter';

const DATA_DIRECTORY = 'data';

/** Writes everything that the phone and the insurer hold into one unencrypted, temporary ZIP. */
export function createDataExport({
  careLogSharing,
  crashReporter,
  files,
  localization: { i18n },
  media,
  recordSharing,
  sources,
  storage,
}) {
  /**
   * Returns the archive's items as `{ path, byteCount?, read }`. The JSON comes last, since it
   * names only those paths that are in `writtenPaths` by then.
   */
  async function listItems(run, writtenPaths) {
    const { t } = run;
    const context = { t, allocatePath: createPathAllocator() };
    const { entries, logPartitions } = await sources.loadRecord(run);
    const submissions = await layOutSubmissions(await sources.loadSubmissions(run), context);
    const statements = await layOutStatements(await sources.loadStatements(run), context);
    const visits = await sources.loadVisits(run);
    const pages = submissions.flatMap((item) => item.files);
    // The pages of a kept invoice are attachments of the record too.
    const pagePaths = new Map(pages.filter(({ id }) => id).map(({ id, path }) => [id, path]));
    const { summaries, careLogs, attachments } = await layOutRecord(entries, context, pagePaths);

    const attachmentPaths = new Map([
      ...pagePaths,
      ...attachments.map(({ file, path }) => [file.id, path]),
    ]);
    const getWrittenPath = (path) => (writtenPaths.has(path) ? path : null);
    const getFilePath = (file) => getWrittenPath(file.path ?? attachmentPaths.get(file.id));
    const buildFileItem = (file, path) => ({
      path,
      byteCount: file.byteCount,
      read: () => sources.readFile(file),
    });
    const buildJsonItem = (fileName, listName, loadItems) => ({
      path: `${DATA_DIRECTORY}/${fileName}.json`,
      read: async () => strToU8(await serializeJsonList(listName, await loadItems(), getFilePath)),
    });
    const invoiceListItem = {
      path: `${t('dataExport.names.invoices')}.csv`,
      async read() {
        const recordContext = { t, invoices: getInvoices(entries), people: entries.person };
        return strToU8(await buildInvoiceCsv(submissions, recordContext));
      },
    };
    const visitTextItem = {
      path: `${t('dataExport.names.visits')}.txt`,
      read: () => strToU8(buildVisitText(visits, { t, account: sources.getAccount() })),
    };

    // The care logs follow the months, so that each month is decrypted once.
    const episodeEntries = [];
    async function readLogEntries(partition) {
      const entryList = await sources.readLogEntries(partition);
      episodeEntries.push(...entryList.filter(({ value }) => isUnscheduled(value)));
      return entryList;
    }

    return [
      ...summaries.map(({ person, path }) => ({
        path,
        read: () => recordSharing.createPdf(person),
      })),
      ...attachments.map(({ file, path }) => buildFileItem(file, path)),
      ...pages.map((file) => buildFileItem(file, file.path)),
      ...statements.map((item) => ({
        path: item.path,
        read: () => sources.readStatementFile(item),
      })),
      invoiceListItem,
      ...(visits.length > 0 ? [visitTextItem] : []),
      buildJsonItem('visits', 'visits', () => visits),
      buildJsonItem('record', 'entries', () =>
        listPartitionEntries(entries, ENTRIES_PARTITION).map(describeEntry),
      ),
      ...logPartitions.map((partition) =>
        buildJsonItem(partition, 'entries', async () =>
          (await readLogEntries(partition)).map(describeEntry),
        ),
      ),
      ...careLogs.map(({ person, path }) => ({
        path,
        read: () =>
          careLogSharing.createEpisodesPdf(
            person,
            updateEntries(entries, { savedEntries: episodeEntries }),
          ),
      })),
      buildJsonItem('submissions', 'submissions', () => submissions.map(describeSubmission)),
      buildJsonItem('statements', 'statements', () =>
        statements.map((item) => ({ ...item, path: getWrittenPath(item.path) })),
      ),
    ];
  }

  // Reading an old month of the log can reveal damage, so this follows the last read.
  function addDamageOmissions({ t, addOmission }) {
    const groups = groupDamagedRows(storage.damageStore.getState().rows, { isSyncEnabled: false });
    for (const { subject, rows } of groups) {
      const name = t(`common.damage.${subject}.title`, { count: rows.length });
      addOmission({ name, reason: 'damaged' });
    }
  }

  function buildOmissionText({ t, omissions }) {
    const lines = omissions.flatMap(({ name, reason }) => [
      name,
      `  ${t(`dataExport.reasons.${reason}`)}`,
    ]);
    return [t('dataExport.omissions.fileHeading'), '', ...lines, ''].join('\r\n');
  }

  async function writeItems(run, writer) {
    const writtenPaths = new Set();
    const items = await listItems(run, writtenPaths);
    const knownByteCount = items.reduce((sum, { byteCount = 0 }) => sum + byteCount, 0);
    assertWithinZipLimits({ entryCount: items.length, byteCount: knownByteCount });

    for (const [index, { path, read }] of items.entries()) {
      run.reportProgress({ stage: 'writing', progress: index / items.length });
      const bytes = await run.attempt(path, read);
      if (!bytes) continue;
      await writer.addFile(path, bytes);
      writtenPaths.add(path);
    }

    addDamageOmissions(run);
    if (run.omissions.length > 0) {
      const path = `${run.t('dataExport.names.omissions')}.txt`;
      await writer.addFile(path, strToU8(buildOmissionText(run)));
    }
  }

  /**
   * Resolves to `{ uri, name, entryCount, byteCount, omissions }`, and the caller deletes `uri`.
   * A failure, or a cancellation through `signal`, rejects and leaves no file.
   */
  async function createArchive({ signal, onProgress }) {
    const t = i18n.getFixedT(i18n.language);
    const run = createExportRun({ crashReporter, t, signal, onProgress });
    const name = `${t('dataExport.names.archive')} ${toCalendarDate(new Date())}.zip`;
    const archive = await createTemporaryArchive(
      { files, media },
      {
        name,
        writeFiles: (writer) => writeItems(run, writer),
        throwIfCancelled: run.throwIfCancelled,
      },
    );
    return { ...archive, omissions: run.omissions };
  }

  return { createArchive };
}
