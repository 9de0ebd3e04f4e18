import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import { useTranslation } from 'react-i18next';

import { useExactAlarmSetting } from './useExactAlarmSetting';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';

/** Keeps Android's setting reachable after `DeliveryNotice` has stopped asking for it. */
export function ExactAlarmRow() {
  const { t } = useTranslation();
  const { isAvailable, isPending, openSetting } = useExactAlarmSetting();
  if (!isAvailable || isPending) return null;
  return (
    <CardList>
      <ListRow
        icon={AlarmClock}
        tone="info"
        title={t('reminders.exactAlarm.rowTitle')}
        subtitle={t('reminders.exactAlarm.rowSubtitle')}
        onPress={openSetting}
      />
    </CardList>
  );
}
