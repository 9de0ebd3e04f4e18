import MailOpen from 'lucide-react-native/icons/mail-open';
import { useTranslation } from 'react-i18next';

import { isMailboxUnused } from '../../domain/mailbox/mailbox';
import { useMailbox } from '../../hooks/mailbox/useMailbox';
import { useMailboxActivation } from '../../hooks/mailbox/useMailboxActivation';
import { useFlag } from '../../hooks/useFlag';
import { Notice } from '../Notice';

/** Suggests the mailbox on Home until the user declines or sets it up. */
export function MailboxSuggestion() {
  const { t } = useTranslation();
  const { data: mailbox } = useMailbox();
  const { activateMailbox, isActivating } = useMailboxActivation();
  const [isDismissed, setIsDismissed] = useFlag('mailboxSuggestionDismissed');

  if (!mailbox || !isMailboxUnused(mailbox) || isDismissed) return null;
  return (
    <Notice
      icon={MailOpen}
      title={t('mailbox.suggestion.title')}
      message={t('mailbox.suggestion.message')}
      actions={[
        { label: t('mailbox.suggestion.accept'), isBusy: isActivating, onPress: activateMailbox },
        { label: t('mailbox.suggestion.decline'), onPress: () => setIsDismissed(true) },
      ]}
    />
  );
}
