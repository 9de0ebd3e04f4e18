import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { ScrollIntoView } from '../../components/ScrollArea';
import { findDuplicateFile } from '../../domain/submissions/duplicateFiles';
import { useInvoices } from '../../hooks/invoices/useInvoices';
import { useSubmissionDraft } from '../../hooks/submissions/useSubmissionDraft';
import { useLocalSubmissions } from '../../hooks/submissions/useSubmissions';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatters } from '../../hooks/useFormatters';

function DuplicateFileNotice({ file, duplicate: { location, createdAt } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const message = t(`invoices.duplicateFile.${location}`, {
    date: createdAt && formatDate(createdAt),
  });
  useAnnouncement(message);
  return (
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
  );
}

/** Warns of each PDF of `files` that this phone already knows. The server is asked on sending. */
export function DuplicateFileNotices({ files }) {
  const draft = useSubmissionDraft();
  const localSubmissions = useLocalSubmissions();
  const invoices = useInvoices();
  return files.map((file) => {
    const duplicate = findDuplicateFile(file, { draft, localSubmissions, invoices });
    return duplicate && <DuplicateFileNotice key={file.id} file={file} duplicate={duplicate} />;
  });
}
