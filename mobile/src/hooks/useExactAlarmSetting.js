import { useFlag } from './useFlag';
import { useMutationWithErrorToast } from './useMutationWithErrorToast';
import { useServices } from './useServices';

/** The exact-alarm permission cannot be queried, so it is pending until its setting is opened. */
export function useExactAlarmSetting() {
  const { notifications, systemSettings } = useServices().adapters;
  const [wasSettingOpened, setWasSettingOpened] = useFlag('exactAlarmSettingOpened');
  const { mutate: openSetting } = useMutationWithErrorToast(systemSettings.openExactAlarmSettings, {
    onSuccess: () => setWasSettingOpened(true),
  });
  const isAvailable = notifications.needsExactAlarmPermission;
  return { isAvailable, isPending: isAvailable && !wasSettingOpened, openSetting };
}
