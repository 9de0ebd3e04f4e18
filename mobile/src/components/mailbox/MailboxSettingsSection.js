import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { MailboxSection } from './MailboxSection';
import { hasLinkExpired } from '../../domain/mailbox/mailbox';
import { useMailboxMutation } from '../../hooks/mailbox/useMailbox';
import { useMailboxActivation } from '../../hooks/mailbox/useMailboxActivation';
import { showToast } from '../../hooks/toasts';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useServices } from '../../hooks/useServices';
import { CardList } from '../Card';
import { ListRow } from '../ListRow';
import { SwitchRow } from '../Switch';

// The zero-width space lets a long address wrap at the @ instead of inside a word.
const formatEmail = (email) => email.replace('@', '\u200B@');

function MailboxSwitchRow({ isEnabled }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { activateMailbox, isActivating } = useMailboxActivation();
  const deactivation = useMailboxMutation(useServices().mailbox.updateMailbox, {
    onSuccess: () => showToast({ title: t('mailbox.deactivation.done') }),
  });

  async function deactivateMailbox() {
    const isConfirmed = await requestConfirmation({
      title: t('mailbox.deactivation.title'),
      message: t('mailbox.deactivation.message'),
      confirmLabel: t('mailbox.deactivation.confirm'),
    });
    if (isConfirmed) deactivation.mutate({ enabled: false });
  }

  return (
    <SwitchRow
      icon={Mail}
      title={t('mailbox.settings.digitalMailbox')}
      isOn={isActivating || (isEnabled && !deactivation.isPending)}
      onChange={(isOn) => (isOn ? activateMailbox() : deactivateMailbox())}
    />
  );
}

export function MailboxSettingsSection() {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const navigation = useNavigation();
  return (
    <MailboxSection title={t('common.tabs.Mailbox')}>
      {({ enabled, email, pendingEmail, linkExpiresAt }) => (
        <CardList>
          <MailboxSwitchRow isEnabled={enabled} />
          {email || !pendingEmail ? (
            <ListRow
              icon={AtSign}
              title={t('mailbox.emailAddress')}
              subtitle={email ? formatEmail(email) : t('mailbox.settings.noAddress')}
              onPress={() => navigation.navigate('EmailForm')}
            />
          ) : null}
          {pendingEmail ? (
            <ListRow
              icon={Clock}
              tone="warning"
              title={t(
                hasLinkExpired({ linkExpiresAt }, now)
                  ? 'mailbox.expired.title'
                  : 'mailbox.settings.pending',
              )}
              subtitle={formatEmail(pendingEmail)}
              onPress={() => navigation.navigate('EmailStatus')}
            />
          ) : null}
        </CardList>
      )}
    </MailboxSection>
  );
}
