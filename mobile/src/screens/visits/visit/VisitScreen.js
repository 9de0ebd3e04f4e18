import { useTranslation } from 'react-i18next';

import { CancelledVisit } from './CancelledVisit';
import { IdleInhibitor } from './IdleInhibitor';
import { ScheduledVisit } from './ScheduledVisit';
import { VideoCall } from './VideoCall';
import { VisitSummary } from './VisitSummary';
import { WaitingRoom } from './WaitingRoom';
import { PendingScreen } from '../../../components/PendingScreen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useVisit } from '../../../hooks/queries/useVisits';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { isCallImminent, isVisitScheduled } from '../../../utils/visits';

const VIEWS_BY_STATUS = {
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
  const StatusView = isVisitScheduled(visit) ? ScheduledVisit : VIEWS_BY_STATUS[visit.status];
  // A locked app receives no status change. A cached visit alone must not keep it unlocked.
  const isAwaitingCall = isVisible && !query.isError && isCallImminent(visit, now);
  return (
    <>
      {isAwaitingCall && <IdleInhibitor />}
      <StatusView key={visit.id} visit={visit} query={query} />
    </>
  );
}
