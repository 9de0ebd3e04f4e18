import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { ActionRow } from './ActionRow';
import { AddMedicineRow } from './AddMedicineRow';
import { CardList } from '../../../components/Card';
import { isRedeemable } from '../../../domain/visits/prescriptions';

/** The actions for `prescription`. `children` is an optional first row. */
export function PrescriptionActions({ prescription, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id } = prescription;
  return (
    <CardList>
      {children}
      {isRedeemable(prescription) && (
        <ActionRow
          icon={Store}
          title={t('visits.prescription.redeemAtPharmacy')}
          onPress={() => navigation.navigate('PharmacyPicker', { id })}
        />
      )}
      {isRedeemable(prescription) && (
        <ActionRow
          icon={Truck}
          title={t('visits.prescription.deliver')}
          onPress={() => navigation.navigate('Delivery', { id })}
        />
      )}
      <AddMedicineRow prescription={prescription} />
    </CardList>
  );
}
