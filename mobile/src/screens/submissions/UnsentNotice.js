import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { OfflineNotice } from '../../components/OfflineNotice';
import { useLocalSubmissions } from '../../hooks/queries/useSubmissions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

/** Says that `count` submissions have not reached the insurer, and what happens next. */
export function UnsentNotice({ count }) {
  const { t } = useTranslation();
  const { uploadWorker } = useServices();
  const isOnline = useIsOnline();
  const isUploading = useLocalSubmissions().some(({ status }) => status === 'uploading');
  if (!isOnline) return <OfflineNotice message={t('submissions.unsent.offline', { count })} />;

  const retryAction = {
    label: t('submissions.unsent.sendNow'),
    onPress: uploadWorker.retryUploads,
  };
  return (
    <Notice
      tone="warning"
      icon={isUploading ? CloudUpload : Clock}
      title={t('submissions.unsent.title', { count })}
      message={t(isUploading ? 'submissions.unsent.uploading' : 'submissions.unsent.message')}
      actions={isUploading ? [] : [retryAction]}
    />
  );
}
