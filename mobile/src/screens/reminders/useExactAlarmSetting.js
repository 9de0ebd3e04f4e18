import { useAction } from '../../hooks/useAction';
import { useFlag } from '../../hooks/useFlag';
import { useServices } from '../../hooks/useServices';

/** Android does not tell whether exact alarms are allowed, so opening the setting has to count. */
export function useExactAlarmSetting() {
  const { notifications, systemSettings } = useServices().adapters;
  const [wasOpened, setWasOpened] = useFlag('exactAlarmSettingOpened');
  const { mutate: openSetting } = useAction(systemSettings.openExactAlarmSettings, {
    onSuccess: () => setWasOpened(true),
  });
  const isAvailable = notifications.needsExactAlarmPermission;
  return { isAvailable, isPending: isAvailable && !wasOpened, openSetting };
}
