import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { RedemptionChip } from './RedemptionChip';
import { ListRow } from '../../../components/ListRow';
import { getPrescriptionTitle, isRedeemable } from '../../../domain/visits/prescriptions';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePatientLabel } from '../../../hooks/visits/usePatientLabel';
import { joinLabels } from '../../../utils/joinLabels';

export function PrescriptionRow({ prescription, namesPatient = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const getPatientLabel = usePatientLabel();
  const { id, patient, validUntil, issuedAt } = prescription;
  const dateLabel = isRedeemable(prescription)
    ? t('visits.prescription.validUntilDate', { date: formatShortDate(validUntil) })
    : t('visits.prescription.issuedOnDate', { date: formatShortDate(issuedAt) });
  return (
    <ListRow
      icon={Pill}
      tone="accent"
      title={getPrescriptionTitle(prescription)}
      subtitle={joinLabels(namesPatient && getPatientLabel(patient), dateLabel)}
      badge={<RedemptionChip prescription={prescription} />}
      trailing={null}
      onPress={() => navigation.navigate('Prescription', { id })}
    />
  );
}
