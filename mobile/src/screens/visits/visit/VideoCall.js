import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Theme } from '@tamagui/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoomConnection } from './RoomConnection';
import { useCallPermissions } from './useCallPermissions';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useServices } from '../../../hooks/useServices';

// The WebView itself asks for a permission that the system can still request.
const isPermissionBlocked = ({ permission }) =>
  permission?.granted === false && !permission.canAskAgain;

function CallNotices() {
  const { t } = useTranslation();
  const { systemSettings } = useServices().adapters;
  const isOnline = useIsOnline();
  const { camera, microphone } = useCallPermissions();
  if (isOnline && !isPermissionBlocked(camera) && !isPermissionBlocked(microphone)) return null;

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

export function VideoCall({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isVisible = useIsScreenVisible();
  const requestConfirmation = useConfirmation();
  const [attemptCount, setAttemptCount] = useState(0);
  const reconnectRoom = () => setAttemptCount(attemptCount + 1);
  useAnnouncement(t('visits.home.inCall.title'));

  usePreventRemove(isVisible, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('visits.call.leave.title'),
      message: t('visits.call.leave.message'),
      confirmLabel: t('visits.call.leave.confirm'),
      cancelLabel: t('visits.call.leave.stay'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  const header = (
    <ScreenHeader
      navigationType="minimize"
      title={t('visits.call.title')}
      actions={
        <IconButton icon={RefreshCw} label={t('visits.call.reconnect')} onPress={reconnectRoom} />
      }
    />
  );

  return (
    <Theme name="dark">
      <ScreenFrame header={header}>
        <CallNotices />
        {/* The camera and the microphone must not run behind another screen. */}
        {isVisible && (
          <RoomConnection key={attemptCount} visitId={visit.id} onReconnect={reconnectRoom} />
        )}
      </ScreenFrame>
    </Theme>
  );
}
