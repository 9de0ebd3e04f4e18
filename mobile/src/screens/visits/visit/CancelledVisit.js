import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { getVisitTime } from '../../../utils/visits';

export function CancelledVisit({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  useAnnouncement(t('visits.cancelled.title'));

  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={t('visits.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyView
        icon={CalendarX}
        tone="neutral"
        title={t('visits.cancelled.title')}
        message={t('visits.cancelled.message', { time: formatDateTime(getVisitTime(visit)) })}
        action={{
          variant: 'outline',
          label: t('visits.cancelled.bookAgain'),
          onPress: () => navigation.popTo('BookVisit'),
        }}
      />
    </Screen>
  );
}
