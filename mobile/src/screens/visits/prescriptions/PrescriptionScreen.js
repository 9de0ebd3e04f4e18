import { useTranslation } from 'react-i18next';

import { PrescriptionActions } from './PrescriptionActions';
import { REDEMPTION_STYLES } from './RedemptionChip';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { Headline } from '../../../components/Headline';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { PendingScreen } from '../../../components/PendingScreen';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { getFullName } from '../../../domain/getFullName';
import { formatStreetAddress, getRedemptionState } from '../../../domain/visits/prescriptions';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSession } from '../../../hooks/useSession';
import { usePrescription } from '../../../hooks/visits/usePrescriptions';
import { useBookingAction } from '../useBookingAction';

const formatRecipient = (address) => address && `${address.name}\n${formatStreetAddress(address)}`;

function RedemptionNotice({ prescription }) {
  const { t } = useTranslation();
  const { patient, redemption, pendingMethod, redemptionFailure } = prescription;
  const state = getRedemptionState(prescription);
  const destinationContext =
    prescription.pharmacy || prescription.deliveryAddress ? null : 'elsewhere';
  const bookingAction = useBookingAction(t('visits.seeDoctor'), { patientId: patient?.id ?? null });
  return (
    <Notice
      title={t(`visits.redemption.${state}.title`, { context: pendingMethod })}
      message={t(`visits.redemption.${state}.message`, {
        context: redemptionFailure ?? destinationContext,
      })}
      actions={redemption === 'expired' && bookingAction ? [bookingAction] : []}
      {...REDEMPTION_STYLES[state]}
    />
  );
}

function PrescriptionDetails({ prescription }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { account } = useSession();
  const details = {
    patient: getFullName(prescription.patient ?? account),
    pharmacy: formatRecipient(prescription.pharmacy),
    deliveryAddress: formatRecipient(prescription.deliveryAddress),
    instructions: prescription.instructions,
    validUntil: formatDate(prescription.validUntil),
  };
  return (
    <CardList>
      {Object.entries(details)
        .filter(([, value]) => value)
        .map(([name, value]) => (
          <DetailRow key={name} label={t(`visits.prescription.${name}`)} value={value} />
        ))}
    </CardList>
  );
}

export function PrescriptionScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const query = usePrescription(route.params.id);
  const header = <ScreenHeader title={t('visits.prescription.title')} />;
  const prescription = query.data;
  if (!prescription) return <PendingScreen header={header} query={query} />;
  const { issuedAt, visitId } = prescription;

  return (
    <Screen header={header} onRefresh={query.refetch}>
      <OfflineNotice query={query} />
      <Headline
        overline={t('visits.prescription.issuedOnDate', { date: formatShortDate(issuedAt) })}
        title={prescription.medication}
        accent={prescription.strength}
        subtitle={prescription.form}
      />
      <RedemptionNotice prescription={prescription} />
      <PrescriptionDetails prescription={prescription} />
      <PrescriptionActions prescription={prescription} />
      <Button
        variant="link"
        label={t('visits.prescription.viewVisit')}
        onPress={() => navigation.navigate('Visit', { id: visitId }, { pop: true })}
      />
    </Screen>
  );
}
