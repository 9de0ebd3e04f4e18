import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ProgressBar } from '../../components/ProgressBar';
import { useServices } from '../../hooks/useServices';

export function UploadProgress() {
  const { t } = useTranslation();
  const progress = useStore(useServices().uploadQueue.store, (state) => state.uploadProgress);
  return <ProgressBar label={t('submissions.statuses.uploading')} progress={progress} />;
}
