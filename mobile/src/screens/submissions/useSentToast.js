import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../hooks/toasts';
import { useServices } from '../../hooks/useServices';

/** Confirms each submission that the server accepts, with its reference number. */
export function useSentToast() {
  const { t } = useTranslation();
  const { uploadQueue } = useServices();

  useEffect(
    () =>
      uploadQueue.store.subscribe(({ submissions }, previousState) => {
        const upload = previousState.submissions.find(({ status }) => status === 'uploading');
        const { status, reference } = submissions.find(({ id }) => id === upload?.id) ?? {};
        if (status !== 'sent') return;
        showToast({
          title: t('submissions.sent'),
          message: t('submissions.reference', { reference }),
        });
      }),
    [t, uploadQueue],
  );
}
