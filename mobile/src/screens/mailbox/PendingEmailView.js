import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { EmptyView } from '../../components/EmptyView';
import { Column, Row } from '../../components/layout';
import { useMailboxMutation } from '../../hooks/mailbox/useMailbox';
import { showToast } from '../../hooks/toasts';
import { useServices } from '../../hooks/useServices';

export function PendingEmailView({ mailbox: { email, pendingEmail } }) {
  const { t } = useTranslation();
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
      icon={Send}
      tone="info"
      title={t('mailbox.pending.title')}
      message={t('mailbox.pending.message')}
    >
      <CardList>
        <DetailRow label={t('mailbox.settings.pending')} value={pendingEmail} />
        {email ? <DetailRow label={t('mailbox.pending.oldAddress')} value={email} /> : null}
      </CardList>
      <Column gap="$sm">
        <Button
          variant="outline"
          label={t('mailbox.pending.resend')}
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
