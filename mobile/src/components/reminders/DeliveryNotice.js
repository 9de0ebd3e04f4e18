import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useExactAlarmSetting } from '../../hooks/useExactAlarmSetting';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';
import { NotificationPermissionNotice } from '../NotificationPermissionNotice';

/** Shows the first that applies: no permission, a scheduling failure, or no exact alarms. */
export function DeliveryNotice() {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const { hasFailed } = useStore(notificationScheduler.store);
  const { permission } = useNotificationPermission();
  const exactAlarmSetting = useExactAlarmSetting();

  if (!permission?.granted) return <NotificationPermissionNotice />;
  if (hasFailed) {
    return (
      <Notice
        role="alert"
        tone="danger"
        icon={CircleAlert}
        title={t('reminders.schedulingFailed.title')}
        message={t('reminders.schedulingFailed.message')}
        actions={[{ label: t('common.retry'), onPress: notificationScheduler.rescheduleAll }]}
      />
    );
  }
  if (!exactAlarmSetting.isPending) return null;
  return (
    <Notice
      tone="warning"
      icon={AlarmClock}
      title={t('reminders.exactAlarm.title')}
      message={t('reminders.exactAlarm.message')}
      actions={[{ label: t('common.openSettings'), onPress: exactAlarmSetting.openSetting }]}
    />
  );
}
