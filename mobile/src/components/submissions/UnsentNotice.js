import Clock from 'lucide-react-native/icons/clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useLocalSubmissions } from '../../hooks/submissions/useSubmissions';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';
import { OfflineNotice } from '../OfflineNotice';

/** Shows the state of the upload queue, which holds `count` unsent submissions. */
export function UnsentNotice({ count }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatters();
  const { uploadQueue, uploadWorker } = useServices();
  const pausedUntil = useStore(uploadQueue.store, (state) => state.pausedUntil);
  const isOnline = useIsOnline();
  const isUploading = useLocalSubmissions().some(({ status }) => status === 'uploading');
  if (pausedUntil !== null) {
    const resumeDate = new Date(pausedUntil);
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title={t('submissions.unsent.title', { count })}
        message={t('submissions.unsent.limitReached', {
          date: formatShortDate(resumeDate),
          time: formatTime(resumeDate),
        })}
      />
    );
  }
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
