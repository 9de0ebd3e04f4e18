import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useTranslation } from 'react-i18next';

import { MISSING_LOG_ERROR } from '../../hooks/reminders/useMissingLog';
import { ErrorNotice } from '../ErrorNotice';
import { ListSkeleton } from '../Skeleton';

/** The fallback for doses whose part of the record is still loading or failed to load. */
export function PendingAgenda({ title, error, retryLoad }) {
  const { t } = useTranslation();
  if (!error) return <ListSkeleton rowCount={2} />;
  return (
    <ErrorNotice
      isBackground
      title={title}
      error={error}
      {...(error === MISSING_LOG_ERROR && { tone: 'info', icon: CloudDownload })}
      actions={[{ label: t('common.retry'), onPress: retryLoad }]}
    />
  );
}
