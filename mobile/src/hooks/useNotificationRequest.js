import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';
import { useExactAlarmSetting } from './useExactAlarmSetting';
import { useMutationWithErrorToast } from './useMutationWithErrorToast';
import { useNotificationPermission } from './useNotificationPermission';

/** A mutation that requests the notification permission, and then offers the exact-alarm setting. */
export function useNotificationRequest() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { request } = useNotificationPermission();
  const exactAlarmSetting = useExactAlarmSetting();

  return useMutationWithErrorToast(async () => {
    const { granted } = await request.mutateAsync();
    if (!granted || !exactAlarmSetting.isPending) return;
    const isConfirmed = await requestConfirmation({
      title: t('reminders.exactAlarm.title'),
      message: t('reminders.exactAlarm.message'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.notNow'),
      variant: 'primary',
    });
    if (isConfirmed) exactAlarmSetting.openSetting();
  });
}
