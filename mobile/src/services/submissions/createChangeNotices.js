import { renderChangeNotice } from '../../domain/submissions/changeNotices';
import { createFormatters } from '../../i18n/createFormatters';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';

export function createChangeNotices({
  attachmentImporter,
  crypto,
  localization: { i18n },
  printer,
  session,
  uploadQueue,
}) {
  /** Returns a contract document with the PDF of `notice`, for the user to check. */
  async function prepareSubmission(notice) {
    const html = renderChangeNotice(notice, {
      account: session.store.getState().account,
      t: i18n.t,
      formatters: createFormatters(i18n.language),
      today: toCalendarDate(new Date()),
    });
    const uri = await printer.createPdf(html).catch((cause) => {
      throw new AppError('pdf_creation_failed', `Printing subject=${notice.subject} failed`, {
        cause,
      });
    });
    const name = `${i18n.t(`changeNotice.print.subjects.${notice.subject}`)}.pdf`;
    const file = await attachmentImporter.importPdf({ uri, name });
    return { id: crypto.createUuid(), type: 'contractDoc', files: [file] };
  }

  return {
    prepareSubmission,
    sendSubmission: (submission) => uploadQueue.enqueueSubmissions([submission]),
  };
}
