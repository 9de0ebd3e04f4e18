import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useTranslation } from 'react-i18next';

import { hasLinkExpired } from '../../domain/mailbox/mailbox';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { Notice } from '../Notice';

/** Shown while the mailbox's address is pending or missing. */
export function EmailAddressNotice({ mailbox }) {
  const { email, pendingEmail } = mailbox;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isExpired = hasLinkExpired(mailbox, useCurrentTime());
  if (email && !pendingEmail) return null;
  const pendingState = isExpired ? 'expired' : 'pending';
  const keyPrefix = `mailbox.addressNotice.${pendingEmail ? pendingState : 'missing'}`;
  return (
    <Notice
      tone={isExpired ? 'warning' : 'info'}
      icon={AtSign}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, { email: pendingEmail })}
      actions={[
        {
          label: t(`${keyPrefix}.action`),
          onPress: () => navigation.navigate(pendingEmail ? 'EmailStatus' : 'EmailForm'),
        },
      ]}
    />
  );
}
