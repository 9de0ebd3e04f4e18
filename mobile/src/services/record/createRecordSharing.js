import { MEDIA_TYPES } from '../../constants/mediaTypes';
import { renderPlanPage, renderSummaryPage } from '../../domain/record/printPages';
import { createFormatters } from '../../i18n/createFormatters';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';

const PAGE_RENDERERS = { person: renderSummaryPage, plan: renderPlanPage };

export function createRecordSharing({ files, localization: { i18n }, media, printer, record }) {
  /** Returns the bytes of a PDF of a plan, or of a person's summary. */
  async function createPdf(entry) {
    const html = PAGE_RENDERERS[entry.kind](record.store.getState().entries, entry, {
      t: i18n.t,
      formatters: createFormatters(i18n.language),
      today: toCalendarDate(new Date()),
    });
    const uri = await printer.createPdf(html);
    try {
      return await files.readTemporaryFile(uri);
    } finally {
      await media.deletePlaintextCopy(uri);
    }
  }

  /** Opens the share sheet with the PDF of `createPdf`. */
  async function sharePdf(entry) {
    // The printer gives its file a random name, which the recipient would see.
    const name = `${i18n.t(`record.print.fileNames.${entry.kind}`)}.pdf`;
    const uri = await createPdf(entry)
      .then((bytes) => files.writeTemporaryFile({ name, bytes }))
      .catch((cause) => {
        throw new AppError('pdf_creation_failed', `Printing kind=${entry.kind} failed`, { cause });
      });
    await media.sharePlaintextCopy({ uri, mediaType: MEDIA_TYPES.pdf });
  }

  return { createPdf, sharePdf };
}
