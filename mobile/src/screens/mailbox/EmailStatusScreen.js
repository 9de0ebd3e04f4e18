import AtSign from 'lucide-react-native/icons/at-sign';
import Check from 'lucide-react-native/icons/check';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';

import { PendingEmailView } from './PendingEmailView';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useMailbox } from '../../hooks/mailbox/useMailbox';
import { useAnnouncement } from '../../hooks/useAnnouncement';

function ConfirmedEmailView({ email }) {
  const { t } = useTranslation();
  const message = t('mailbox.confirmed.message', { email });
  useAnnouncement(message);
  return <EmptyView icon={MailCheck} title={t('mailbox.confirmed.title')} message={message} />;
}

/** Follows a new address from pending to confirmed. It opens only once the mailbox is loaded. */
export function EmailStatusScreen({ navigation, route }) {
  const { t } = useTranslation();
  const mailboxQuery = useMailbox();
  const mailbox = mailboxQuery.data;

  function renderStatus() {
    if (mailbox.pendingEmail) return <PendingEmailView mailbox={mailbox} />;
    if (mailbox.email) return <ConfirmedEmailView email={mailbox.email} />;
    return (
      <EmptyView
        icon={AtSign}
        title={t('mailbox.addressNotice.missing.title')}
        message={t('mailbox.addressNotice.missing.message')}
        action={{
          variant: 'outline',
          label: t('mailbox.addressNotice.missing.action'),
          onPress: () => navigation.replace('EmailForm'),
        }}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('mailbox.emailAddress')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      onRefresh={mailboxQuery.refetch}
    >
      <OfflineNotice query={mailboxQuery} />
      {route.params?.isActivation && <Notice icon={Check} title={t('mailbox.activated')} />}
      {renderStatus()}
    </Screen>
  );
}
