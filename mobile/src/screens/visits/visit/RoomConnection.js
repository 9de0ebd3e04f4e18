import { useMutation } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyView } from '../../../components/EmptyView';
import { IdleInhibitor } from '../../../components/IdleInhibitor';
import { Column, Overlay } from '../../../components/layout';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../hooks/useServices';
import { getErrorMessage } from '../../../i18n/getErrorMessage';

function Room({ url, onError }) {
  const { t } = useTranslation();
  const { RoomView } = useServices().adapters;
  const [isLoaded, setIsLoaded] = useState(false);

  return (
    <Column flex={1}>
      <IdleInhibitor />
      {url ? (
        <RoomView
          url={url}
          label={t('visits.call.room')}
          onLoad={() => setIsLoaded(true)}
          onError={onError}
        />
      ) : null}
      {!isLoaded && (
        <Overlay
          alignItems="center"
          justifyContent="center"
          gap="$md"
          backgroundColor="$background"
        >
          <Spinner />
          <Text color="$textMuted" textAlign="center">
            {t('visits.call.connecting')}
          </Text>
        </Overlay>
      )}
    </Column>
  );
}

function ConnectionFailure({ error, onReconnect }) {
  const { t } = useTranslation();
  const message = getErrorMessage(error, t);
  useAnnouncement(message);
  return (
    <ScrollView>
      <Column paddingHorizontal="$screen">
        <EmptyView
          icon={VideoOff}
          tone="warning"
          title={t('visits.call.failed')}
          message={message}
          action={{ label: t('visits.call.rejoin'), onPress: onReconnect }}
        />
      </Column>
    </ScrollView>
  );
}

/** One attempt to join the call, with a room URL that the server has just confirmed. */
export function RoomConnection({ visitId, onReconnect }) {
  const { visits } = useServices();
  const {
    mutate: requestUrl,
    data: url,
    error: requestError,
  } = useMutation({ mutationFn: visits.getRoomUrl });
  const [roomError, setRoomError] = useState(null);
  const error = requestError ?? roomError;

  useEffect(() => requestUrl(visitId), [requestUrl, visitId]);

  return (
    <>
      <StatusBar style="light" />
      {error ? (
        <ConnectionFailure error={error} onReconnect={onReconnect} />
      ) : (
        <Room url={url} onError={setRoomError} />
      )}
    </>
  );
}
