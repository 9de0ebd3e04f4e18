import { useNavigation } from '@react-navigation/native';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useTranslation } from 'react-i18next';

import { RECENT_DAY_COUNT } from '../../domain/reminders/careLog';
import { useCareLabels, useEpisodes } from '../../hooks/reminders/useCareLog';
import { useToday } from '../../hooks/useToday';
import { addCalendarDays } from '../../utils/calendar';
import { joinLabels } from '../../utils/joinLabels';
import { ListRow } from '../ListRow';

/** Opens a person's care log, and names its latest temperature or unscheduled dose. */
export function CareLogRow({ person: { id: personId } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const labels = useCareLabels();
  const today = useToday();
  const firstDate = addCalendarDays(today, -RECENT_DAY_COUNT);
  const [episode] = useEpisodes({ personId, firstDate, lastDate: today });
  const event = episode?.events.at(-1);
  return (
    <ListRow
      isClamped
      icon={Thermometer}
      tone="accent"
      title={t('careLog.title')}
      subtitle={
        event
          ? joinLabels(labels.describeEvent(event), labels.formatInstant(event.timestamp))
          : t('careLog.summary')
      }
      onPress={() => navigation.navigate('CareLog', { personId })}
    />
  );
}
