import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { removeAcademicTitles } from '../../../domain/visits/visits';
import { VisitStatusChip } from '../VisitStatusChip';

/** The visit's doctor and status, followed by the doctor's summary once there is one. */
export function DoctorCard({ visit }) {
  const { t } = useTranslation();
  const name = visit.doctor?.name ?? t('visits.videoVisit');
  return (
    <Card paddingVertical={0}>
      <ListRow
        leading={<Avatar name={removeAcademicTitles(name)} tone="info" size={44} />}
        title={name}
        subtitle={visit.doctor?.specialty}
        badge={<VisitStatusChip visit={visit} />}
      />
      {visit.summary ? (
        <Text userSelect="text" paddingBottom="$card">
          {visit.summary}
        </Text>
      ) : null}
    </Card>
  );
}
