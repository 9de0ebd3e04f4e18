import Mailbox from 'lucide-react-native/icons/mailbox';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

/** Asks for the paper original. The default message is for a submission that is not sent yet. */
export function ForeignInvoiceNotice(props) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={Mailbox}
      title={t('submissions.foreign.title')}
      message={t('submissions.foreign.beforeSending')}
      {...props}
    />
  );
}
