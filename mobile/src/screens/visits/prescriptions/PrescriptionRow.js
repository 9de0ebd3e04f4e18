import { useNavigation } from '@react-navigation/native';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { RedemptionChip } from './RedemptionChip';
import { ListRow } from '../../../components/ListRow';
import { getPrescriptionTitle, isRedeemable } from '../../../domain/visits/prescriptions';
import { useFormatters } from '../../../hooks/useFormatters';

export function PrescriptionRow({ prescription }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const { id, redemption, validUntil, issuedAt } = prescription;
  return (
    <ListRow
      icon={Pill}
      tone="accent"
      title={getPrescriptionTitle(prescription)}
      subtitle={
        isRedeemable(prescription)
          ? t('visits.prescription.validUntilDate', { date: formatShortDate(validUntil) })
          : t('visits.prescription.issuedOnDate', { date: formatShortDate(issuedAt) })
      }
      badge={<RedemptionChip redemption={redemption} />}
      trailing={null}
      onPress={() => navigation.navigate('Prescription', { id })}
    />
  );
}
