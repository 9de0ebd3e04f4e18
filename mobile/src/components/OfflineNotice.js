import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { UpdateNotice } from './UpdateNotice';
import { isUpdateRequired } from '../api/parseResponse';
import { useIsOnline } from '../hooks/useIsOnline';

/** Stands above cached content while the phone is offline or `query` failed to refresh. */
export function OfflineNotice({ query, message }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isUpdateRequired(query?.error)) return <UpdateNotice message={t('common.update.outdated')} />;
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
