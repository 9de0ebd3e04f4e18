import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';

import { QueryListScreen } from './QueryListScreen';
import { VisitStatusChip } from './VisitStatusChip';
import { DateColumn } from '../../components/DateColumn';
import { EmptyView } from '../../components/EmptyView';
import { ListRow } from '../../components/ListRow';
import { usePastVisits } from '../../hooks/queries/useVisits';
import { useFormatters } from '../../hooks/useFormatters';
import { getVisitTime } from '../../utils/visits';

export function PastVisitsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const query = usePastVisits();

  return (
    <QueryListScreen
      title={t('visits.past.title')}
      query={query}
      renderRow={(visit) => (
        <ListRow
          leading={<DateColumn date={getVisitTime(visit)} />}
          title={visit.doctor?.name ?? t('visits.videoVisit')}
          subtitle={formatDateTime(getVisitTime(visit))}
          badge={<VisitStatusChip status={visit.status} />}
          trailing={null}
          onPress={() => navigation.navigate('Visit', { id: visit.id })}
        />
      )}
      emptyView={
        <EmptyView
          icon={Stethoscope}
          tone="info"
          title={t('visits.past.emptyTitle')}
          message={t('visits.past.emptyMessage')}
          action={{ label: t('visits.seeDoctor'), onPress: () => navigation.popTo('BookVisit') }}
        />
      }
    />
  );
}
