import { useEvent } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';

export function VisitVideo({ url, title }) {
  const { t } = useTranslation();
  const isVisible = useIsScreenVisible();
  const player = useVideoPlayer({ uri: url });
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    if (!isVisible) player.pause();
  }, [isVisible, player]);

  return (
    <Card paddingHorizontal={0} paddingVertical={0} overflow="hidden">
      <Column aspectRatio={16 / 9} backgroundColor="$surfaceMuted">
        <VideoView
          player={player}
          aria-label={title}
          // The native full-screen player covers the lock screen and shows in the app switcher.
          fullscreenOptions={{ enable: false }}
          // Android's default surface ignores the card's rounded corners.
          surfaceType="textureView"
          style={styles.video}
        />
      </Column>
      <Column gap="$sm" padding="$card">
        <Text variant="bodyStrong">{title}</Text>
        {status === 'error' && (
          <Notice
            tone="warning"
            icon={VideoOff}
            message={t('visits.summary.videoFailed')}
            actions={[
              { label: t('common.retry'), onPress: () => player.replaceAsync({ uri: url }) },
            ]}
          />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
