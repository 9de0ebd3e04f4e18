import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CallChecklist } from './CallChecklist';
import { CancelledVisit } from './CancelledVisit';
import { CancelVisitButton } from './CancelVisitButton';
import { DoctorCard } from './DoctorCard';
import { PartnerOutageNotice } from './PartnerOutageNotice';
import { PendingVisit } from './PendingVisit';
import { VideoCall } from './VideoCall';
import { VisitSummary } from './VisitSummary';
import { WaitingRoom } from './WaitingRoom';
import { Button } from '../../../components/Button';
import { Headline } from '../../../components/Headline';
import { IdleInhibitor } from '../../../components/IdleInhibitor';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { isCallImminent, isVisitLate, isVisitScheduled } from '../../../domain/visits/visits';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { usePatientLabel } from '../../../hooks/visits/usePatientLabel';
import { useOutcomeReadReceipt, useVisit } from '../../../hooks/visits/useVisits';
import { joinLabels } from '../../../utils/joinLabels';

function ScheduledVisit({ visit, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPattern, formatShortDate, formatTime } = useFormatters();
  const getPatientLabel = usePatientLabel();
  const now = useCurrentTime();
  const { slotAt } = visit;
  const isLate = isVisitLate(visit, query.dataUpdatedAt);

  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={t('visits.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      {visit.isPartnerUnavailable && isCallImminent(visit, now) && <PartnerOutageNotice />}
      <Headline
        overline={joinLabels(
          getPatientLabel(visit.patient),
          formatPattern(slotAt, 'EEEE'),
          formatShortDate(slotAt),
        )}
        title={t('visits.scheduled.title')}
        accent={t('visits.scheduled.titleAccent', { time: formatTime(slotAt) })}
        subtitle={t(`visits.scheduled.${isLate ? 'lateSubtitle' : 'subtitle'}`)}
      />
      <DoctorCard visit={visit} />
      <Section title={t('visits.scheduled.checklist')}>
        <CallChecklist visit={visit} hasReminder />
      </Section>
      <CancelVisitButton visit={visit} />
    </Screen>
  );
}

const VIEWS = {
  pending: PendingVisit,
  scheduled: ScheduledVisit,
  requested: WaitingRoom,
  waiting: WaitingRoom,
  inCall: VideoCall,
  completed: VisitSummary,
  referredInPerson: VisitSummary,
  cancelled: CancelledVisit,
};

function getViewName(visit) {
  if (visit.pendingRequest) return 'pending';
  return isVisitScheduled(visit) ? 'scheduled' : visit.status;
}

/** Shows the view for a visit's current status. */
export function VisitScreen({ route }) {
  const { t } = useTranslation();
  const query = useVisit(route.params.id);
  const isVisible = useIsScreenVisible();
  const now = useCurrentTime();
  const visit = query.data;
  useOutcomeReadReceipt(visit, isVisible);

  if (!visit) {
    const header = <ScreenHeader navigationType="close" title={t('visits.title')} />;
    return <PendingScreen header={header} query={query} />;
  }
  const StatusView = VIEWS[getViewName(visit)];
  // A locked app receives no status change. A cached visit alone must not keep it unlocked.
  const isAwaitingCall = isVisible && !query.isError && isCallImminent(visit, now);
  return (
    <>
      {isAwaitingCall && <IdleInhibitor />}
      <StatusView key={visit.id} visit={visit} query={query} />
    </>
  );
}
