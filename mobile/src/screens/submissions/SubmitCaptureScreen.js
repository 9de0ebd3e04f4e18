import { useTranslation } from 'react-i18next';

import { CaptureView } from '../../components/media/CaptureView';
import { MAX_PAGE_COUNT } from '../../domain/submissions/limits';
import { usePagePicker, useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';

export function SubmitCaptureScreen({ navigation }) {
  const { t } = useTranslation();
  const { files, pageCount, isFull } = useSubmissionDraft();
  const picker = usePagePicker();
  return (
    <CaptureView
      title={t(isFull ? 'submissions.capture.full' : 'submissions.capture.title', {
        pageNumber: pageCount + 1,
        maxPageCount: MAX_PAGE_COUNT,
      })}
      picker={picker}
      attachments={files}
      isFull={isFull}
      doneLabel={t('submissions.capture.review', { pageCount })}
      onDone={() => navigation.popTo('SubmitReview')}
      onClose={navigation.goBack}
    />
  );
}
