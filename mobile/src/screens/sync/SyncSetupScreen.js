import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyConfirmationStep } from './KeyConfirmationStep';
import { KeyDisplayStep } from './KeyDisplayStep';
import { useOpenSyncOverview } from './useOpenSyncOverview';
import { formatSyncKey } from '../../domain/sync/syncKey';
import { showToast } from '../../hooks/toasts';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

/** `clearKey` empties the clipboard if `copyKey` has filled it. Unmounting calls it too. */
function useKeyClipboard(syncKey) {
  const { t } = useTranslation();
  const isCopiedRef = useRef(false);
  const { mutate } = useMutationWithErrorToast(() => setStringAsync(formatSyncKey(syncKey)), {
    onSuccess() {
      isCopiedRef.current = true;
      showToast({ title: t('sync.key.copied'), message: t('sync.key.copiedHint') });
    },
  });

  // The clipboard is not compared with the key first, because reading it opens a prompt on iOS.
  const clearKey = useCallback(async () => {
    if (!isCopiedRef.current) return;
    await setStringAsync('');
    isCopiedRef.current = false;
  }, []);
  useEffect(() => () => void clearKey(), [clearKey]);

  return { copyKey: () => mutate(), clearKey };
}

/**
 * Both steps share one route, so that the key stays out of the navigation state. The parameter
 * `command` is the `sync` method for the confirmed key: 'enable', 'rotateKey' or 'resetBlob'.
 */
export function SyncSetupScreen({ route }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const openOverview = useOpenSyncOverview();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: syncKey, mutate: generateKey } = useMutationWithErrorToast(sync.generateSyncKey);
  const { copyKey, clearKey } = useKeyClipboard(syncKey);
  const { command } = route.params;
  const setupMutation = useMutation({
    // A kill can leave the key in the clipboard only while that key opens nothing.
    mutationFn: () => clearKey().then(() => sync[command](syncKey)),
    // The sync screen shows any other status.
    onSuccess(status) {
      if (status === 'succeeded')
        showToast({ title: t('sync.confirmation.success', { context: command }) });
    },
  });
  const showKeyStep = () => setIsConfirming(false);

  useEffect(() => generateKey(), [generateKey]);
  usePreventRemove(isConfirming && !setupMutation.isSuccess, showKeyStep);
  useEffect(() => {
    if (setupMutation.isSuccess) openOverview();
  }, [setupMutation.isSuccess, openOverview]);

  return isConfirming ? (
    <KeyConfirmationStep syncKey={syncKey} setupMutation={setupMutation} onBack={showKeyStep} />
  ) : (
    <KeyDisplayStep
      syncKey={syncKey}
      onCopy={setupMutation.isPending ? undefined : copyKey}
      onContinue={() => setIsConfirming(true)}
    />
  );
}
