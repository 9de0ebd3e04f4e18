import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { useMailbox } from '../../hooks/mailbox/useMailbox';
import { useStatementSummary } from '../../hooks/mailbox/useStatements';
import { HomeTile } from '../HomeTile';

function getTileState(mailbox, summary) {
  if (summary?.unreadCount > 0) return 'unread';
  if (!mailbox || !summary) return 'unknown';
  return mailbox.enabled ? 'read' : 'off';
}

export function MailboxTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: mailbox } = useMailbox();
  const { data: summary } = useStatementSummary();
  const unreadCount = summary?.unreadCount;
  return (
    <HomeTile
      icon={Mail}
      tone="accent"
      title={t('common.tabs.Mailbox')}
      subtitle={t(`mailbox.tile.${getTileState(mailbox, summary)}`, { unreadCount })}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Mailbox')}
    />
  );
}
