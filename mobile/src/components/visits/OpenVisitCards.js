import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pill from 'lucide-react-native/icons/pill';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { TONES } from '../../constants/tones';
import { getPrescriptionTitle, getRedemptionState } from '../../domain/visits/prescriptions';
import { isVisitActive, listInactiveVisits } from '../../domain/visits/visits';
import { usePatientLabel } from '../../hooks/visits/usePatientLabel';
import { usePrescriptions } from '../../hooks/visits/usePrescriptions';
import { useSlotFormatter } from '../../hooks/visits/useSlotFormatter';
import { useCurrentVisits } from '../../hooks/visits/useVisits';
import { joinLabels } from '../../utils/joinLabels';
import { Button } from '../Button';
import { Card, CardList } from '../Card';
import { ListRow } from '../ListRow';
import { StatusChip } from '../StatusChip';
import { UnsupportedItemsNotice } from '../UpdateNotice';

const OPEN_REDEMPTION_STATES = ['failed', 'pending', 'open'];

function getActiveState({ status, pendingRequest, isPartnerUnavailable }) {
  if (pendingRequest) return 'pending';
  if (status === 'inCall') return 'inCall';
  return isPartnerUnavailable ? 'outage' : 'waiting';
}

function ActiveVisitCard({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPatientLabel = usePatientLabel();
  const state = getActiveState(visit);
  const tone = state === 'pending' || state === 'outage' ? 'warning' : 'info';
  return (
    <Card gap="$xs" paddingTop="$xs" borderColor={TONES[tone].color}>
      <ListRow
        icon={tone === 'warning' ? Hourglass : Video}
        tone={tone}
        title={t(`visits.home.${state}.title`)}
        subtitle={joinLabels(getPatientLabel(visit.patient), t(`visits.home.${state}.subtitle`))}
      />
      <Button
        label={t(`visits.home.${state}.action`)}
        onPress={() => navigation.navigate('Visit', { id: visit.id })}
      />
    </Card>
  );
}

function InactiveVisitRow({ visit: { id, slotAt, patient, pendingRequest } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatSlot = useSlotFormatter();
  const getPatientLabel = usePatientLabel();
  return (
    <ListRow
      icon={CalendarClock}
      tone="info"
      title={t('visits.videoVisit')}
      subtitle={joinLabels(getPatientLabel(patient), slotAt && formatSlot(slotAt))}
      badge={
        pendingRequest && (
          <StatusChip
            icon={Hourglass}
            tone="warning"
            label={t(`visits.pending.${pendingRequest}.label`)}
          />
        )
      }
      isBadgeBelow
      onPress={() => navigation.navigate('Visit', { id })}
    />
  );
}

function PrescriptionsRow({ state, prescriptions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getPatientLabel = usePatientLabel();
  const [{ id, patient }] = prescriptions;
  const count = prescriptions.length;

  function openPrescriptions() {
    if (count > 1) navigation.navigate('Prescriptions');
    else navigation.navigate('Prescription', { id });
  }

  return (
    <ListRow
      icon={Pill}
      tone={state === 'open' ? 'accent' : 'warning'}
      title={t(`visits.home.${state}Prescriptions`, { count })}
      isClamped
      subtitle={joinLabels(
        count === 1 && getPatientLabel(patient),
        ...new Set(prescriptions.map(getPrescriptionTitle)),
      )}
      onPress={openPrescriptions}
    />
  );
}

export function OpenVisitCards() {
  const { items: visits = [], unsupportedItemCount: unsupportedVisitCount = 0 } =
    useCurrentVisits().data ?? {};
  const { data: prescriptions = [], unsupportedItemCount } = usePrescriptions('open');
  const inactiveVisits = listInactiveVisits(visits);
  const prescriptionGroups = OPEN_REDEMPTION_STATES.map((state) => ({
    state,
    prescriptions: prescriptions.filter((item) => getRedemptionState(item) === state),
  })).filter((group) => group.prescriptions.length > 0);

  return (
    <>
      <UnsupportedItemsNotice count={unsupportedVisitCount + unsupportedItemCount} />
      {visits.filter(isVisitActive).map((visit) => (
        <ActiveVisitCard key={visit.id} visit={visit} />
      ))}
      {inactiveVisits.length + prescriptionGroups.length > 0 && (
        <CardList>
          {inactiveVisits.map((visit) => (
            <InactiveVisitRow key={visit.id} visit={visit} />
          ))}
          {prescriptionGroups.map((group) => (
            <PrescriptionsRow key={group.state} {...group} />
          ))}
        </CardList>
      )}
    </>
  );
}
