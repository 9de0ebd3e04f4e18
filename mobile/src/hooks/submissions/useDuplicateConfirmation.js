import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../useConfirmation';
import { useFormatters } from '../useFormatters';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

// The check is a courtesy, so a slow connection does not hold up sending.
const CHECK_TIMEOUT_MS = 2000;

/**
 * Returns `confirmNewFiles(files)`, which resolves to false if the insurer already has one of the
 * PDFs and the user declines to send it again. It reveals their hashes, so only sending may call it.
 */
export function useDuplicateConfirmation() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { submissionApi } = useServices();
  const isOnline = useIsOnline();
  const requestConfirmation = useConfirmation();

  async function describeDuplicate({ name, sha256 }) {
    const { sentAt } = await submissionApi.findDuplicate(sha256, { timeout: CHECK_TIMEOUT_MS });
    return sentAt && t('invoices.duplicateFile.onServer', { name, date: formatDate(sentAt) });
  }

  return async function confirmNewFiles(files) {
    if (!isOnline) return true;
    const results = await Promise.allSettled(
      files.filter(({ sha256 }) => sha256).map(describeDuplicate),
    );
    const lines = results.map(({ value }) => value).filter(Boolean);
    return (
      lines.length === 0 ||
      requestConfirmation({
        title: t('invoices.duplicateFile.question'),
        message: lines.join('\n'),
        confirmLabel: t('invoices.duplicateFile.confirm'),
        variant: 'accent',
      })
    );
  };
}
