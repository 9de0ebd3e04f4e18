import Inbox from 'lucide-react-native/icons/inbox';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { ActivateButton } from './ActivateButton';
import { EmptyView } from '../../components/EmptyView';

export function EmptyMailboxView({ mailbox }) {
  const { t } = useTranslation();
  return mailbox.enabled ? (
    <EmptyView icon={Inbox} title={t('mailbox.empty.title')} message={t('mailbox.empty.message')} />
  ) : (
    <EmptyView icon={MailOpen} title={t('mailbox.off.title')} message={t('mailbox.off.message')}>
      <ActivateButton />
    </EmptyView>
  );
}
