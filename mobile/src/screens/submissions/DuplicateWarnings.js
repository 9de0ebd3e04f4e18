import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/ScrollArea';
import { useEarlierSubmissionTime } from '../../hooks/queries/useSubmissions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';

function DuplicateWarning({ file }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const submittedAt = useEarlierSubmissionTime(file.sha256);
  const message =
    submittedAt && t('submissions.review.duplicate', { date: formatDate(submittedAt) });
  useAnnouncement(message);
  return (
    message && (
      <ScrollIntoView>
        <Notice
          role="alert"
          tone="warning"
          icon={Copy}
          title={file.name}
          titleLineCount={2}
          message={message}
        />
      </ScrollIntoView>
    )
  );
}

/** Warns of each PDF among `files` that was submitted before. */
export function DuplicateWarnings({ files }) {
  return files
    .filter((file) => file.sha256)
    .map((file) => <DuplicateWarning key={file.id} file={file} />);
}
