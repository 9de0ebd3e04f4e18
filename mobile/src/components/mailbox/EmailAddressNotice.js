import { useNavigation } from '@react-navigation/native';
import AtSign from 'lucide-react-native/icons/at-sign';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

/** Shown while the mailbox's address is pending or missing. */
export function EmailAddressNotice({ mailbox: { email, pendingEmail } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (email && !pendingEmail) return null;
  const keyPrefix = `mailbox.addressNotice.${pendingEmail ? 'pending' : 'missing'}`;
  return (
    <Notice
      tone="info"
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
