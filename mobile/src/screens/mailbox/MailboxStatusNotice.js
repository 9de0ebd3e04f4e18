import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { ActivateButton } from './ActivateButton';
import { EmailAddressNotice } from './EmailAddressNotice';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** Reports a missing address or a disabled mailbox. Without statements, the empty view does. */
export function MailboxStatusNotice({ mailbox, hasStatements }) {
  const { t } = useTranslation();
  if (mailbox.enabled) return <EmailAddressNotice mailbox={mailbox} />;
  if (!hasStatements) return null;
  return (
    <Card gap="$xs" paddingTop="$xs">
      <ListRow icon={MailOpen} title={t('mailbox.off.title')} subtitle={t('mailbox.off.message')} />
      <ActivateButton />
    </Card>
  );
}
