import { useNavigation } from '@react-navigation/native';
import FolderHeart from 'lucide-react-native/icons/folder-heart';
import Store from 'lucide-react-native/icons/store';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Center } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { isRedeemable, toMedicineFields } from '../../../domain/visits/prescriptions';

function ActionRow({ icon, ...props }) {
  const leading = (
    <Center width={40}>
      <Icon icon={icon} />
    </Center>
  );
  return <ListRow leading={leading} {...props} />;
}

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
      <ActionRow
        icon={FolderHeart}
        title={t('visits.prescription.addToMedicines')}
        onPress={() =>
          navigation.navigate('MedicineEditor', { prefill: toMedicineFields(prescription) })
        }
      />
    </CardList>
  );
}
