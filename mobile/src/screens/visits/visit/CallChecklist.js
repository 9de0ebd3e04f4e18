import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';

import { SymptomsRow } from './SymptomsRow';
import { useCallPermissions } from './useCallPermissions';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { StatusChip } from '../../../components/StatusChip';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useServices } from '../../../hooks/useServices';

function PermissionStatus({ title, permission, request }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices().adapters;
  if (permission.granted) {
    return <StatusChip icon={Check} tone="brand" label={t('visits.checks.ready')} />;
  }
  const action = t(permission.canAskAgain ? 'visits.checks.allow' : 'visits.checks.settings');
  return (
    <Button
      variant="link"
      label={action}
      aria-label={`${title}: ${action}`}
      onPress={permission.canAskAgain ? request.mutate : systemSettings.openAppSettings}
    />
  );
}

/** `permission` and `request` come from `usePermission`. */
function PermissionRow({ name, icon, permission, request }) {
  const { t } = useTranslation();
  const title = t(`visits.checks.${name}.title`);
  const isMissing = permission?.granted === false;
  return (
    <ListRow
      icon={icon}
      tone={isMissing ? 'accent' : 'brand'}
      title={title}
      subtitle={isMissing && t(`visits.checks.${name}.missing`)}
      badge={
        permission && <PermissionStatus title={title} permission={permission} request={request} />
      }
    />
  );
}

function ReminderRow() {
  return <PermissionRow name="reminder" icon={Bell} {...useNotificationPermission()} />;
}

export function CallChecklist({ visit, hasReminder = false }) {
  const { camera, microphone } = useCallPermissions();
  return (
    <CardList>
      {hasReminder && <ReminderRow />}
      <PermissionRow name="camera" icon={Camera} {...camera} />
      <PermissionRow name="microphone" icon={Mic} {...microphone} />
      <SymptomsRow visit={visit} />
    </CardList>
  );
}
