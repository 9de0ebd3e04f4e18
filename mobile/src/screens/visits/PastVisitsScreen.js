import { isThisYear } from 'date-fns/isThisYear';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { QueryListScreen } from './QueryListScreen';
import { useBookingAction } from './useBookingAction';
import { VisitStatusChip } from './VisitStatusChip';
import { DateColumn } from '../../components/DateColumn';
import { EmptyView } from '../../components/EmptyView';
import { ListRow } from '../../components/ListRow';
import { getVisitTime } from '../../domain/visits/visits';
import { useFormatters } from '../../hooks/useFormatters';
import { usePatientLabel } from '../../hooks/visits/usePatientLabel';
import { usePastVisits } from '../../hooks/visits/useVisits';
import { joinLabels } from '../../utils/joinLabels';

function PastVisitRow({ visit, onPress }) {
  const { formatPattern } = useFormatters();
  const getPatientLabel = usePatientLabel();
  const time = getVisitTime(visit);
  return (
    <ListRow
      isClamped
      leading={<DateColumn date={time} />}
      title={visit.symptoms}
      subtitle={joinLabels(
        !isThisYear(time) && formatPattern(time, 'yyyy'),
        getPatientLabel(visit.patient),
        visit.doctor?.name,
      )}
      badge={<VisitStatusChip visit={visit} />}
      trailing={null}
      onPress={onPress}
    />
  );
}

export function PastVisitsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = usePastVisits();
  const bookingAction = useBookingAction(t('visits.seeDoctor'));

  return (
    <QueryListScreen
      title={t('visits.past.title')}
      query={query}
      renderRow={(visit) => (
        <PastVisitRow
          visit={visit}
          onPress={() => navigation.navigate('Visit', { id: visit.id })}
        />
      )}
      emptyView={
        <EmptyView
          icon={Stethoscope}
          tone="info"
          title={t('visits.past.emptyTitle')}
          message={t('visits.past.emptyMessage')}
          action={bookingAction}
        />
      }
    />
  );
}
