import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

/** Says that `count` submissions have not reached the insurer, and what happens next. */
export function UnsentNotice({ count }) {
  const { t } = useTranslation();
  const { uploadWorker } = useServices();
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineNotice message={t('submissions.unsent.offline', { count })} />;
  return (
    <Notice
      tone="warning"
      icon={Clock}
      title={t('submissions.unsent.title', { count })}
      message={t('submissions.unsent.message')}
      actions={[{ label: t('submissions.unsent.sendNow'), onPress: uploadWorker.retryNow }]}
    />
  );
}
