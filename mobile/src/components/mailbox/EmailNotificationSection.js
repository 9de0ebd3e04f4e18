import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { EmailAddressNotice } from './EmailAddressNotice';
import { MailboxSection } from './MailboxSection';
import { useMailboxMutation } from '../../hooks/mailbox/useMailbox';
import { useMailboxActivation } from '../../hooks/mailbox/useMailboxActivation';
import { useServices } from '../../hooks/useServices';
import { CardList } from '../Card';
import { Notice } from '../Notice';
import { SwitchRow } from '../Switch';
import { Text } from '../Text';

function NotificationSwitchRow({ mailbox, settingName, ...props }) {
  const { t } = useTranslation();
  const update = useMailboxMutation(useServices().mailbox.updateMailbox);
  const settings = update.isPending ? update.variables : mailbox;
  return (
    <SwitchRow
      title={t(`mailbox.notifications.${settingName}`)}
      isOn={mailbox.enabled && settings[settingName]}
      isDisabled={!mailbox.enabled}
      onChange={(isOn) => update.mutate({ [settingName]: isOn })}
      {...props}
    />
  );
}

function MailboxDisabledNotice() {
  const { t } = useTranslation();
  const { activateMailbox, isActivating } = useMailboxActivation();
  return (
    <Notice
      tone="info"
      icon={MailOpen}
      message={t('mailbox.notifications.mailboxOff')}
      actions={[
        { label: t('mailbox.suggestion.accept'), isBusy: isActivating, onPress: activateMailbox },
      ]}
    />
  );
}

export function EmailNotificationSection() {
  const { t } = useTranslation();
  return (
    <MailboxSection title={t('mailbox.notifications.byEmail')}>
      {(mailbox) => (
        <>
          {mailbox.enabled ? <EmailAddressNotice mailbox={mailbox} /> : <MailboxDisabledNotice />}
          <CardList>
            <NotificationSwitchRow
              mailbox={mailbox}
              settingName="notifyOnStatement"
              icon={FileText}
            />
            <NotificationSwitchRow
              mailbox={mailbox}
              settingName="notifyOnRejection"
              icon={CircleAlert}
              tone="accent"
            />
          </CardList>
          <Text variant="caption">{t('mailbox.notifications.emailHint')}</Text>
        </>
      )}
    </MailboxSection>
  );
}
