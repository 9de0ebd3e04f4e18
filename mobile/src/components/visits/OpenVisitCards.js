import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Pill from 'lucide-react-native/icons/pill';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { getPrescriptionTitle } from '../../domain/visits/prescriptions';
import { isVisitActive, listScheduledVisits } from '../../domain/visits/visits';
import { usePrescriptions } from '../../hooks/visits/usePrescriptions';
import { useSlotFormatter } from '../../hooks/visits/useSlotFormatter';
import { useOpenVisits } from '../../hooks/visits/useVisits';
import { joinLabels } from '../../utils/joinLabels';
import { Button } from '../Button';
import { Card, CardList } from '../Card';
import { ListRow } from '../ListRow';
import { UnsupportedItemsNotice } from '../UpdateNotice';

function ActiveVisitCard({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const keyPrefix = visit.status === 'inCall' ? 'visits.home.inCall' : 'visits.home.waiting';
  return (
    <Card gap="$xs" paddingTop="$xs" borderColor="$info">
      <ListRow
        icon={Video}
        tone="info"
        title={t(`${keyPrefix}.title`)}
        subtitle={t(`${keyPrefix}.subtitle`)}
      />
      <Button
        label={t(`${keyPrefix}.action`)}
        onPress={() => navigation.navigate('Visit', { id: visit.id })}
      />
    </Card>
  );
}

function ScheduledVisitRow({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatSlot = useSlotFormatter();
  return (
    <ListRow
      icon={CalendarClock}
      tone="info"
      title={t('visits.videoVisit')}
      subtitle={formatSlot(visit.slotAt)}
      onPress={() => navigation.navigate('Visit', { id: visit.id })}
    />
  );
}

function OpenPrescriptionsRow({ prescriptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPrescriptions() {
    if (prescriptions.length > 1) navigation.navigate('Prescriptions');
    else navigation.navigate('Prescription', { id: prescriptions[0].id });
  }

  return (
    <ListRow
      icon={Pill}
      tone="accent"
      title={t('visits.home.openPrescriptions', { count: prescriptions.length })}
      isClamped
      subtitle={joinLabels(...prescriptions.map(getPrescriptionTitle))}
      onPress={openPrescriptions}
    />
  );
}

export function OpenVisitCards() {
  const { items: visits = [], unsupportedItemCount: unsupportedVisitCount = 0 } =
    useOpenVisits().data ?? {};
  const { data: prescriptions = [], unsupportedItemCount } = usePrescriptions('open');
  const scheduledVisits = listScheduledVisits(visits);

  return (
    <>
      <UnsupportedItemsNotice count={unsupportedVisitCount + unsupportedItemCount} />
      {visits.filter(isVisitActive).map((visit) => (
        <ActiveVisitCard key={visit.id} visit={visit} />
      ))}
      {scheduledVisits.length + prescriptions.length > 0 && (
        <CardList>
          {scheduledVisits.map((visit) => (
            <ScheduledVisitRow key={visit.id} visit={visit} />
          ))}
          {prescriptions.length > 0 && <OpenPrescriptionsRow prescriptions={prescriptions} />}
        </CardList>
      )}
    </>
  );
}
