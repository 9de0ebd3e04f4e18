import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { CallChecklist } from './CallChecklist';
import { CancelVisitButton } from './CancelVisitButton';
import { DoctorCard } from './DoctorCard';
import { VideoCall } from './VideoCall';
import { VisitSummary } from './VisitSummary';
import { WaitingRoom } from './WaitingRoom';
import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { Headline } from '../../../components/Headline';
import { IdleInhibitor } from '../../../components/IdleInhibitor';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { getVisitTime, isCallImminent, isVisitScheduled } from '../../../domain/visits/visits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useVisit } from '../../../hooks/visits/useVisits';
import { joinLabels } from '../../../utils/joinLabels';

function ScheduledVisit({ visit, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatPattern, formatShortDate, formatTime } = useFormatters();
  const { slotAt } = visit;

  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={t('visits.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <Headline
        overline={joinLabels(formatPattern(slotAt, 'EEEE'), formatShortDate(slotAt))}
        title={t('visits.scheduled.title')}
        accent={t('visits.scheduled.titleAccent', { time: formatTime(slotAt) })}
        subtitle={t('visits.scheduled.subtitle')}
      />
      <DoctorCard visit={visit} />
      <Section title={t('visits.scheduled.checklist')}>
        <CallChecklist symptoms={visit.symptoms} hasReminder />
      </Section>
      <CancelVisitButton visit={visit} />
    </Screen>
  );
}

function CancelledVisit({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  useAnnouncement(t('visits.cancelled.title'));

  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={t('visits.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyView
        icon={CalendarX}
        tone="neutral"
        title={t('visits.cancelled.title')}
        message={t('visits.cancelled.message', { time: formatDateTime(getVisitTime(visit)) })}
        action={{
          variant: 'outline',
          label: t('visits.cancelled.bookAgain'),
          onPress: () => navigation.popTo('BookVisit'),
        }}
      />
    </Screen>
  );
}

const COMPONENTS_BY_STATUS = {
  requested: WaitingRoom,
  waiting: WaitingRoom,
  inCall: VideoCall,
  completed: VisitSummary,
  referredInPerson: VisitSummary,
  cancelled: CancelledVisit,
};

/** Shows the view for a visit's current status. */
export function VisitScreen({ route }) {
  const { t } = useTranslation();
  const query = useVisit(route.params.id);
  const isVisible = useIsScreenVisible();
  const now = useCurrentTime();
  const visit = query.data;

  if (!visit) {
    const header = <ScreenHeader navigationType="close" title={t('visits.title')} />;
    return <PendingScreen header={header} query={query} />;
  }
  const StatusView = isVisitScheduled(visit) ? ScheduledVisit : COMPONENTS_BY_STATUS[visit.status];
  // A locked app receives no status change. A cached visit alone must not keep it unlocked.
  const isAwaitingCall = isVisible && !query.isError && isCallImminent(visit, now);
  return (
    <>
      {isAwaitingCall && <IdleInhibitor />}
      <StatusView key={visit.id} visit={visit} query={query} />
    </>
  );
}
