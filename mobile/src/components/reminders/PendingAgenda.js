import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../ErrorNotice';
import { ListSkeleton } from '../Skeleton';

/** The fallback for doses whose part of the record is still loading or failed to load. */
export function PendingAgenda({ error, retryLoad }) {
  const { t } = useTranslation();
  if (!error) return <ListSkeleton rowCount={2} />;
  return (
    <ErrorNotice
      isBackground
      error={error}
      actions={[{ label: t('common.retry'), onPress: retryLoad }]}
    />
  );
}
