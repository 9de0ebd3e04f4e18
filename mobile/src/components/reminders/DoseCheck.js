import { useNavigation } from '@react-navigation/native';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { useServices } from '../../hooks/useServices';
import { Icon } from '../Icon';
import { Row } from '../layout';
import { Notice } from '../Notice';
import { Text } from '../Text';

const STATUS_LINES = {
  checking: { icon: RefreshCw, color: '$textMuted', textKey: 'reminders.check.checking' },
  checked: { icon: CloudCheck, color: '$textMuted', textKey: 'reminders.check.checked' },
  slow: { icon: RefreshCw, color: '$warning', textKey: 'sync.doses.slowTitle' },
  failed: { icon: CloudOff, color: '$warning', textKey: 'sync.doses.failedTitle' },
};

function CheckWarning() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useServices();
  const { status, isPaused, lastSyncTime } = useSyncSummary();
  const actions = [
    isPaused && { label: t('sync.open'), onPress: () => navigation.navigate('Sync') },
    status === 'failed' && { label: t('common.retry'), onPress: () => sync.syncNow() },
  ];
  return (
    <Notice
      role="alert"
      tone="warning"
      icon={CloudOff}
      message={t(lastSyncTime ? 'sync.doses.syncedMessage' : 'sync.doses.message', {
        time: lastSyncTime,
      })}
      actions={actions.filter(Boolean)}
    />
  );
}

/**
 * Frames a list of doses with the `status` of `useDoseCheck`. The line above it is there in every
 * status and the warning comes below it, so that no row moves while the user aims at it.
 */
export function DoseCheck({ status, children }) {
  const { t } = useTranslation();
  const line = STATUS_LINES[status];
  return (
    <>
      {line && (
        <Row gap="$sm">
          <Icon icon={line.icon} color={line.color} size={16} />
          <Text variant="caption" color={line.color} flex={1}>
            {t(line.textKey)}
          </Text>
        </Row>
      )}
      {children}
      {['slow', 'failed'].includes(status) && <CheckWarning />}
    </>
  );
}
