import Video from 'lucide-react-native/icons/video';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CallChecklist } from './CallChecklist';
import { CancelVisitButton } from './CancelVisitButton';
import { PartnerOutageNotice } from './PartnerOutageNotice';
import { FooterNote } from '../../../components/FooterNote';
import { Headline } from '../../../components/Headline';
import { Illustration } from '../../../components/Illustration';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePatientLabel } from '../../../hooks/visits/usePatientLabel';
import { EmergencyNumbers } from '../EmergencyNumbers';

function WaitingIllustration() {
  const isCompact = useIsCompactLayout();
  const scale = useSharedValue(0.94);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withRepeat(withTiming(1, { duration: 2000 }), -1, true));
  }, [scale]);

  return (
    <Animated.View style={animatedStyle}>
      <Illustration icon={Video} tone="info" size={isCompact ? 130 : 196} />
    </Animated.View>
  );
}

function getQueueKey(queuePosition) {
  if (!queuePosition) return 'visits.waiting.unknownPosition';
  return queuePosition === 1 ? 'visits.waiting.next' : 'visits.waiting.position';
}

export function WaitingRoom({ visit, query }) {
  const { t } = useTranslation();
  const getPatientLabel = usePatientLabel();
  const isOutOfDate = !useIsOnline() || query.isError || visit.isPartnerUnavailable;
  const { queuePosition, estimatedWaitMinutes } = isOutOfDate ? {} : visit;
  const title = t(`${getQueueKey(queuePosition)}.title`);
  const accent = t(`${getQueueKey(queuePosition)}.accent`, { queuePosition });
  useAnnouncement(`${title} ${accent}`);

  return (
    <Screen
      header={<ScreenHeader navigationType="minimize" title={t('visits.waiting.title')} />}
      footer={
        <>
          <CancelVisitButton visit={visit} />
          <FooterNote>{t('visits.waiting.keepOpen')}</FooterNote>
        </>
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} message={t('visits.waiting.offline')} />
      {visit.isPartnerUnavailable ? <PartnerOutageNotice /> : <WaitingIllustration />}
      <Headline
        isCentered
        overline={getPatientLabel(visit.patient)}
        title={title}
        accent={accent}
        subtitle={
          estimatedWaitMinutes
            ? t('visits.waiting.estimate', { count: estimatedWaitMinutes })
            : t('visits.waiting.noEstimate')
        }
      />
      <CallChecklist visit={visit} />
      <EmergencyNumbers />
    </Screen>
  );
}
