import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Theme } from '@tamagui/core';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CallNotices } from './CallNotices';
import { RoomConnection } from './RoomConnection';
import { IconButton } from '../../../components/IconButton';
import { ScreenFrame } from '../../../components/ScreenFrame';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';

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
