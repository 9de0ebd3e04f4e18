import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { useServices } from '../hooks/useServices';

/** Warns while the system blocks notifications, and offers the dialog or else the settings. */
export function NotificationPermissionNotice({ message }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices().adapters;
  const { permission, request } = useNotificationPermission();
  if (!permission || permission.granted) return null;

  const action = permission.canAskAgain
    ? { label: t('reminders.permission.allow'), onPress: request.mutate }
    : { label: t('common.openSettings'), onPress: systemSettings.openAppSettings };
  return (
    <Notice
      tone="accent"
      icon={BellOff}
      title={t('reminders.permission.title')}
      message={message ?? t('reminders.permission.message')}
      actions={[action]}
    />
  );
}
