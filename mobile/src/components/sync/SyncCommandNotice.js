import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudCog from 'lucide-react-native/icons/cloud-cog';
import { useTranslation } from 'react-i18next';

import { useSyncState } from '../../hooks/sync/useSyncState';
import { Notice } from '../Notice';

export const APPEARANCE_BY_COMMAND_STATUS = {
  pending: { icon: CloudCog, tone: 'warning' },
  succeeded: { icon: CloudCheck, tone: 'brand' },
  failed: { icon: CloudAlert, tone: 'accent' },
};

/** Returns the command to show, or null. A sync that has paused since makes a success obsolete. */
export function useVisibleCommand() {
  const { command, isPaused } = useSyncState();
  return isPaused && command?.status === 'succeeded' ? null : command;
}

/** Returns the `title`, `accent` and `message` for the sync store's `command`. */
export function useCommandTexts({ name, status, errorCode }) {
  const { t } = useTranslation();
  const group = name === 'restore' ? 'restore' : 'newKey';
  const key = `syncKeys.${group}.${status}`;
  const isBlobUnreadable =
    name === 'rotateKey' && status === 'failed' && errorCode !== 'sync_key_mismatch';
  return {
    title: t(`${key}.title`),
    accent: t(`${key}.titleAccent`),
    message: t(`${key}.message`, { context: isBlobUnreadable ? 'unreadable' : name }),
  };
}

/** Leads to a command that is pending, or whose outcome the user has not seen. */
export function SyncCommandNotice({ command }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, accent, message } = useCommandTexts(command);
  const { icon, tone } = APPEARANCE_BY_COMMAND_STATUS[command.status];
  return (
    <Notice
      icon={icon}
      tone={command.status === 'failed' ? 'danger' : tone}
      title={`${title} ${accent}`}
      message={message}
      actions={[{ label: t('sync.open'), onPress: () => navigation.navigate('Sync') }]}
    />
  );
}
