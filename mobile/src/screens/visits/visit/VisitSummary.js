import { useNavigation } from '@react-navigation/native';
import { useEvent } from 'expo';
import { VideoView, useVideoPlayer } from 'expo-video';
import FileX from 'lucide-react-native/icons/file-x';
import Hospital from 'lucide-react-native/icons/hospital';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DoctorCard } from './DoctorCard';
import { SymptomsRow } from './SymptomsRow';
import { Button } from '../../../components/Button';
import { Card, CardList } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { Column } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { UnsupportedItemsNotice } from '../../../components/UpdateNotice';
import {
  getCallDurationMinutes,
  getPatientTextOptions,
  getVisitTime,
} from '../../../domain/visits/visits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { usePatientLabel } from '../../../hooks/visits/usePatientLabel';
import { joinLabels } from '../../../utils/joinLabels';
import { EmergencyNumbers } from '../EmergencyNumbers';
import { PrescriptionActions } from '../prescriptions/PrescriptionActions';
import { PrescriptionRow } from '../prescriptions/PrescriptionRow';

function VisitVideo({ url, title }) {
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

function SummaryHeadline({ visit }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const getPatientLabel = usePatientLabel();
  const textOptions = getPatientTextOptions(visit.patient);
  const title = t(`visits.summary.${visit.status}.title`, textOptions);
  const accent = t(`visits.summary.${visit.status}.accent`, textOptions);
  const duration =
    visit.startedAt &&
    visit.endedAt &&
    t('visits.summary.duration', { count: getCallDurationMinutes(visit) });
  useAnnouncement(`${title} ${accent}`);
  return (
    <Headline
      overline={joinLabels(
        getPatientLabel(visit.patient),
        formatShortDate(getVisitTime(visit)),
        duration,
      )}
      title={title}
      accent={accent}
    />
  );
}

export function VisitSummary({ visit, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prescriptions, media, omittedParts } = visit;
  const textOptions = getPatientTextOptions(visit.patient);
  const isReferral = visit.status === 'referredInPerson';

  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={t('visits.summary.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <SummaryHeadline visit={visit} />
      <UnsupportedItemsNotice count={visit.unsupportedItemCount} />
      {isReferral && (
        <Notice
          tone="warning"
          icon={Hospital}
          title={t('visits.summary.referralTitle')}
          message={t('visits.summary.referralMessage', textOptions)}
        />
      )}
      <DoctorCard visit={visit} />
      {isReferral && <EmergencyNumbers />}
      {prescriptions.length > 0 && (
        <Section
          title={t('visits.summary.prescriptions', { count: prescriptions.length, ...textOptions })}
        >
          {prescriptions.map((prescription) => (
            <PrescriptionActions key={prescription.id} prescription={prescription}>
              <PrescriptionRow prescription={prescription} />
            </PrescriptionActions>
          ))}
        </Section>
      )}
      {omittedParts.map((part) => (
        <Notice
          key={part}
          tone="warning"
          icon={FileX}
          message={t(`visits.summary.omitted.${part}`)}
          actions={[
            { label: t('visits.contactSupport'), onPress: () => navigation.navigate('Support') },
          ]}
        />
      ))}
      {media.length > 0 && (
        <Section title={t('visits.summary.media')}>
          {media.map(({ url, title }) => (
            <VisitVideo key={url} url={url} title={title} />
          ))}
        </Section>
      )}
      <CardList>
        <SymptomsRow visit={visit} />
      </CardList>
    </Screen>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
