import { useTranslation } from 'react-i18next';

import { CancelledVisit } from './CancelledVisit';
import { ScheduledVisit } from './ScheduledVisit';
import { VideoCall } from './VideoCall';
import { VisitSummary } from './VisitSummary';
import { WaitingRoom } from './WaitingRoom';
import { PendingScreen } from '../../../components/PendingScreen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useVisit } from '../../../hooks/queries/useVisits';
import { isVisitScheduled } from '../../../utils/visits';

const VIEWS_BY_STATUS = {
  requested: WaitingRoom,
  waiting: WaitingRoom,
  inCall: VideoCall,
  completed: VisitSummary,
  referredInPerson: VisitSummary,
  cancelled: CancelledVisit,
};

/** Follows one visit from its booking to its summary. */
export function VisitScreen({ route }) {
  const { t } = useTranslation();
  const query = useVisit(route.params.id);
  const visit = query.data;

  if (!visit) {
    const header = <ScreenHeader navigationType="close" title={t('visits.title')} />;
    return <PendingScreen header={header} query={query} />;
  }
  const StatusView = isVisitScheduled(visit) ? ScheduledVisit : VIEWS_BY_STATUS[visit.status];
  return <StatusView key={visit.id} visit={visit} query={query} />;
}
