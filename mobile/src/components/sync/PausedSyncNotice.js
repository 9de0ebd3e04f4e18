import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';

import { Notice } from '../Notice';

export function PausedSyncNotice({ status, actions }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={CloudAlert}
      title={t(`sync.paused.${status}.title`)}
      message={t(`sync.paused.${status}.message`)}
      actions={actions}
    />
  );
}
