import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';

import { HomeTile } from '../HomeTile';

/** Opens the booking, or only the past visits unless `isBookable`. */
export function VisitTile({ isBookable }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HomeTile
      icon={Video}
      tone="info"
      title={t('visits.title')}
      subtitle={t(isBookable ? 'visits.home.tileSubtitle' : 'auth.cover.pastVisitsOnly')}
      onPress={() => navigation.navigate(isBookable ? 'BookVisit' : 'PastVisits')}
    />
  );
}
