import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Row } from '../../../components/layout';

export function HistoryLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row flexWrap="wrap" justifyContent="space-evenly" columnGap="$lg" marginVertical={-4}>
      <Button
        variant="link"
        icon={History}
        label={t('visits.past.link')}
        onPress={() => navigation.navigate('PastVisits')}
      />
      <Button
        variant="link"
        icon={Pill}
        label={t('visits.prescriptions.title')}
        onPress={() => navigation.navigate('Prescriptions')}
      />
    </Row>
  );
}
