import { createStore } from 'zustand/vanilla';

import { renderChangeNotice } from '../../domain/submissions/changeNotices';
import { createFormatters } from '../../i18n/createFormatters';
import { AppError } from '../../utils/AppError';
import { toCalendarDate } from '../../utils/dates';

const INPUT_ROW = { collection: 'changeNoticeInput', id: 'current' };

export function createChangeNotices({
  attachmentImporter,
  crashReporter,
  crypto,
  localization: { i18n },
  printer,
  session,
  storage,
  uploadQueue,
}) {
  const store = createStore(() => ({
    /** The changed fields of the form, which survive a kill. */
    input: {},
  }));

  // The input is only a precaution: its failure blocks neither the launch nor the form.
  const reportFailure = (error) => crashReporter.recordError('change_notice_input', error);

  async function load() {
    const input = await storage.readRow(INPUT_ROW.collection, INPUT_ROW.id).catch(reportFailure);
    store.setState({ input: input ?? {} });
  }

  async function saveInput(input) {
    store.setState({ input });
    await storage.commit({ puts: [{ ...INPUT_ROW, value: input }] }).catch(reportFailure);
  }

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

  async function sendSubmission(submission) {
    await uploadQueue.enqueueSubmissions([submission], ({ puts, deletes }) =>
      storage.commit({ puts, deletes: [...deletes, INPUT_ROW] }),
    );
    store.setState({ input: {} });
  }

  return {
    store,
    load,
    saveInput,
    discardInput: () => saveInput({}),
    prepareSubmission,
    sendSubmission,
  };
}
