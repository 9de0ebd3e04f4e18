import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { useIsOnline } from '../hooks/useIsOnline';

/** Stands above cached content while the phone is offline or `query` failed to refresh. */
export function OfflineNotice({ query, message }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline && !query?.isError) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t(isOnline ? 'common.offline.serverTitle' : 'common.offline.title')}
      message={message ?? t('common.offline.message')}
      actions={isOnline ? [{ label: t('common.retry'), onPress: query.refetch }] : []}
    />
  );
}
