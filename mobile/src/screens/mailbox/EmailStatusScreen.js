import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Check from 'lucide-react-native/icons/check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyView } from '../../components/EmptyView';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { hasLinkExpired } from '../../domain/mailbox/mailbox';
import { useMailbox, useMailboxMutation } from '../../hooks/mailbox/useMailbox';
import { showToast } from '../../hooks/toasts';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';

function PendingEmailView({ mailbox }) {
  const { email, pendingEmail, linkExpiresAt } = mailbox;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isExpired = hasLinkExpired(mailbox, useCurrentTime());
  const keyPrefix = isExpired ? 'mailbox.expired' : 'mailbox.pending';
  const navigation = useNavigation();
  const { resendConfirmation, cancelEmailChange } = useServices().mailbox;
  const resend = useMailboxMutation(resendConfirmation, {
    onSuccess: () =>
      showToast({ title: t('mailbox.pending.resent'), message: t('mailbox.pending.resentHint') }),
  });
  const cancellation = useMailboxMutation(cancelEmailChange, {
    onSuccess() {
      showToast({ title: t('mailbox.pending.cancelled') });
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <EmptyView
      icon={isExpired ? ClockAlert : Send}
      tone={isExpired ? 'warning' : 'info'}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, { time: formatDateTime(linkExpiresAt) })}
    >
      <CardList>
        <DetailRow label={t('mailbox.settings.pending')} value={pendingEmail} />
        {email ? <DetailRow label={t('mailbox.pending.oldAddress')} value={email} /> : null}
      </CardList>
      <Column gap="$sm">
        <Button
          variant="outline"
          label={t(`${keyPrefix}.resend`)}
          isBusy={resend.isPending}
          onPress={resend.mutate}
        />
        <Row justifyContent="space-evenly" flexWrap="wrap" columnGap="$lg">
          <Button
            variant="link"
            label={t('mailbox.pending.edit')}
            onPress={() => navigation.replace('EmailForm', { initialEmail: pendingEmail })}
          />
          <Button
            variant="link"
            label={t(email ? 'mailbox.pending.cancel' : 'mailbox.pending.remove')}
            isBusy={cancellation.isPending}
            onPress={cancellation.mutate}
          />
        </Row>
      </Column>
    </EmptyView>
  );
}

function ConfirmedEmailView({ email }) {
  const { t } = useTranslation();
  const message = t('mailbox.confirmed.message', { email });
  useAnnouncement(message);
  return <EmptyView icon={MailCheck} title={t('mailbox.confirmed.title')} message={message} />;
}

/** Shows whether the address is pending, confirmed or missing. Requires the loaded mailbox. */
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
