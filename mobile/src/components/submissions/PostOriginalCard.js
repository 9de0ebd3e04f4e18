import { useTranslation } from 'react-i18next';

import { ForeignInvoiceNotice } from './ForeignInvoiceNotice';
import { useSubmissionUpdate } from '../../hooks/submissions/useSubmissions';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { Text } from '../Text';

/** Shown after sending, until the user marks the original as posted. */
export function PostOriginalCard({ row: { id, reference, sentAt } }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { postalAddress } = useServices().adapters.config;
  const update = useSubmissionUpdate(id, { originalPosted: true });
  const addressLines = [...postalAddress, t('submissions.reference', { reference })];
  return (
    <ForeignInvoiceNotice
      message={t('submissions.foreign.afterSending', { date: formatShortDate(sentAt) })}
      actions={[
        {
          label: t('submissions.foreign.markPosted'),
          isBusy: update.isPending,
          onPress: update.mutate,
        },
      ]}
    >
      <Text variant="captionStrong" userSelect="text" marginVertical="$xs">
        {addressLines.join('\n')}
      </Text>
    </ForeignInvoiceNotice>
  );
}
