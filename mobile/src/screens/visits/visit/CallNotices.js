import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { useCallPermissions } from './useCallPermissions';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useServices } from '../../../hooks/useServices';

// The WebView itself asks for a permission that the system can still request.
const isBlocked = ({ permission }) => permission?.granted === false && !permission.canAskAgain;

export function CallNotices() {
  const { t } = useTranslation();
  const { systemSettings } = useServices().adapters;
  const isOnline = useIsOnline();
  const { camera, microphone } = useCallPermissions();
  if (isOnline && !isBlocked(camera) && !isBlocked(microphone)) return null;

  return (
    <Column paddingHorizontal="$md" paddingBottom="$sm">
      {isOnline ? (
        <Notice
          tone="warning"
          icon={VideoOff}
          message={t('visits.call.permissionBlocked')}
          actions={[{ label: t('common.openSettings'), onPress: systemSettings.openAppSettings }]}
        />
      ) : (
        <OfflineNotice message={t('visits.call.offline')} />
      )}
    </Column>
  );
}
