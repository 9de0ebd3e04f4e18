import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '../HomeTile';

export function VisitTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HomeTile
      icon={Video}
      tone="info"
      title={t('visits.title')}
      subtitle={t('visits.home.tileSubtitle')}
      onPress={() => navigation.navigate('BookVisit')}
    />
  );
}
