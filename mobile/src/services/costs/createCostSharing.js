import { strToU8 } from 'fflate';

import { CSV_MEDIA_TYPE, ZIP_MEDIA_TYPE } from '../../constants/mediaTypes';
import { buildBeihilfeArchive } from '../../domain/costs/beihilfeArchive';
import { buildCostCsv, renderCostPage } from '../../domain/costs/costExports';
import { buildRateTable } from '../../domain/invoices/rates';
import { describeName } from '../../domain/record/alternatives';
import { sortPeople } from '../../domain/record/people';
import { getRowName } from '../../domain/submissions/labels';
import { createFormatters } from '../../i18n/createFormatters';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';
import { createTemporaryArchive } from '../media/createTemporaryArchive';

/** Opens the share sheet with a year's costs, or with the documents for a Beihilfe office. */
export function createCostSharing({
  files,
  localization: { i18n },
  media,
  record,
  recordSharing,
  session,
}) {
  function buildContext() {
    const people = sortPeople([...record.store.getState().entries.person.values()]);
    return {
      t: i18n.t,
      formatters: createFormatters(i18n.language),
      namesById: new Map(people.map((person) => [person.id, describeName(person, i18n.t)])),
      rateTable: buildRateTable(session.store.getState().account, people),
      today: toCalendarDate(new Date()),
    };
  }

  const getBaseName = (year) => i18n.t('costs.export.fileName', { year });

  async function shareCostCsv(items, year) {
    const bytes = strToU8(buildCostCsv(items, year, buildContext()));
    const uri = await files.writeTemporaryFile({ name: `${getBaseName(year)}.csv`, bytes });
    await media.sharePlaintextCopy({ uri, mediaType: CSV_MEDIA_TYPE });
  }

  const shareCostPdf = (items, year) =>
    recordSharing.shareHtmlAsPdf(renderCostPage(items, year, buildContext()), getBaseName(year));

  function assertHasPages(row) {
    const { missingFileIds } = record.store.getState();
    const isComplete =
      row.files.length > 0 &&
      !row.unsupportedItemCount &&
      row.files.every(({ id, url }) => url || !missingFileIds.has(id));
    if (isComplete) return;
    throw new AppError('beihilfe_pages_missing', `Files of the row id=${row.id} are missing`, {
      values: { name: getRowName(row, i18n.t) },
    });
  }

  /** Shares all pages of `rows` or fails, since an office refuses a claim that lacks one. */
  async function shareBeihilfeArchive(rows) {
    rows.forEach(assertHasPages);
    const context = buildContext();
    const { list, pages } = buildBeihilfeArchive(rows, context);
    async function writeFiles(writer) {
      await writer.addFile(list.path, strToU8(list.text));
      for (const { file, path } of pages)
        await writer.addFile(path, await media.readBytesWithoutCaching(file));
    }
    const name = `${i18n.t('beihilfe.archive.name', { date: context.today })}.zip`;
    const { uri } = await createTemporaryArchive({ files, media }, { name, writeFiles });
    await media.sharePlaintextCopy({ uri, mediaType: ZIP_MEDIA_TYPE });
  }

  return { shareCostCsv, shareCostPdf, shareBeihilfeArchive };
}
