import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { ENTRIES_PARTITION } from '../../domain/record/partitions';
import { renderPlanPage, renderSummaryPage } from '../../domain/record/printPages';
import { createFormatters } from '../../i18n/createFormatters';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';

const PAGE_RENDERERS = { person: renderSummaryPage, plan: renderPlanPage };

export function createRecordSharing({ files, localization: { i18n }, media, printer, record }) {
  const renderEntry = (entry) =>
    PAGE_RENDERERS[entry.kind](record.store.getState().entries, entry, {
      t: i18n.t,
      formatters: createFormatters(i18n.language),
      today: toCalendarDate(new Date()),
      hasDamagedEntries: record.isIncomplete(ENTRIES_PARTITION),
    });

  async function printHtml(html) {
    const uri = await printer.createPdf(html);
    try {
      return await files.readTemporaryFile(uri);
    } finally {
      await media.deletePlaintextCopy(uri);
    }
  }

  /** Opens the share sheet with a PDF of `html`. `baseName` becomes part of a path. */
  async function shareHtmlAsPdf(html, baseName) {
    // The printer gives its file a random name, which the recipient would see.
    const uri = await printHtml(html)
      .then((bytes) => files.writeTemporaryFile({ name: `${baseName}.pdf`, bytes }))
      .catch((cause) => {
        throw new AppError('pdf_creation_failed', `Printing baseName=${baseName} failed`, {
          cause,
        });
      });
    await media.sharePlaintextCopy({ uri, mediaType: MEDIA_TYPES.pdf });
  }

  return {
    /** Returns the bytes of a PDF of a plan, or of a person's summary. */
    createPdf: async (entry) => printHtml(renderEntry(entry)),
    sharePdf: async (entry) =>
      shareHtmlAsPdf(renderEntry(entry), i18n.t(`record.print.fileNames.${entry.kind}`)),
    printHtml,
    shareHtmlAsPdf,
  };
}
