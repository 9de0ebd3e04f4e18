import Mailbox from 'lucide-react-native/icons/mailbox';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useSubmissionUpdate } from '../../hooks/queries/useSubmissions';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

/** Shown before sending, while there is no reference number yet. */
export function ForeignInvoiceNotice() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={Mailbox}
      title={t('submissions.foreign.title')}
      message={t('submissions.foreign.beforeSending')}
    />
  );
}

/** Shown after sending, until the user marks the original as posted. */
export function PostOriginalCard({ submission }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { postalAddress } = useServices().adapters.config;
  const update = useSubmissionUpdate(submission.id, { originalPosted: true });
  const addressLines = [
    ...postalAddress,
    t('submissions.reference', { reference: submission.reference }),
  ];
  return (
    <Notice
      tone="warning"
      icon={Mailbox}
      title={t('submissions.foreign.title')}
      message={t('submissions.foreign.afterSending', { date: formatShortDate(submission.sentAt) })}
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
    </Notice>
  );
}
