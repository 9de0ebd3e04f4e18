import Inbox from 'lucide-react-native/icons/inbox';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { ActivateButton } from './ActivateButton';
import { EmptyView } from '../../components/EmptyView';
import { useSubmitFlow } from '../submissions/useSubmitFlow';

export function EmptyMailboxView({ mailbox }) {
  const { t } = useTranslation();
  const { startSubmission, draftSheet } = useSubmitFlow();

  if (!mailbox.enabled) {
    return (
      <EmptyView icon={MailOpen} title={t('mailbox.off.title')} message={t('mailbox.off.message')}>
        <ActivateButton />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon={Inbox}
      title={t('mailbox.empty.title')}
      message={t('mailbox.empty.message')}
      action={{ label: t('mailbox.empty.action'), onPress: () => startSubmission('camera') }}
    >
      {draftSheet}
    </EmptyView>
  );
}
