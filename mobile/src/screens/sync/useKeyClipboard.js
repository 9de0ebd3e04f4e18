import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatSyncKey } from '../../domain/sync/syncKey';
import { showToast } from '../../hooks/toasts';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';

/** Returns a function that copies `syncKey`. Unmounting after a copy clears the clipboard. */
export function useKeyClipboard(syncKey) {
  const { t } = useTranslation();
  const [wasCopied, setWasCopied] = useState(false);
  const { mutate } = useMutationWithErrorToast(() => setStringAsync(formatSyncKey(syncKey)), {
    onSuccess() {
      setWasCopied(true);
      showToast({ title: t('sync.key.copied'), message: t('sync.key.copiedHint') });
    },
  });

  // The clipboard is not compared with the key first, because reading it opens a prompt on iOS.
  useEffect(() => (wasCopied ? () => setStringAsync('') : undefined), [wasCopied]);

  return () => mutate();
}
