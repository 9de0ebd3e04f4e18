import { usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { KeyConfirmationStep } from './KeyConfirmationStep';
import { KeyDisplayStep } from './KeyDisplayStep';
import { useKeyClipboard } from './useKeyClipboard';
import { useOpenSyncOverview } from './useOpenSyncOverview';
import { showToast } from '../../hooks/toasts';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

/**
 * Both steps share one route, so that the key stays out of the navigation state. The parameter
 * `command` names what happens with the confirmed key: 'enable', 'rotateKey' or 'resetBlob'.
 */
export function SyncSetupScreen({ route }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  const openOverview = useOpenSyncOverview();
  const [isConfirming, setIsConfirming] = useState(false);
  const { data: syncKey, mutate: generateKey } = useMutationWithErrorToast(sync.generateSyncKey);
  const copyKey = useKeyClipboard(syncKey);
  const { command } = route.params;
  const activation = useMutation({
    mutationFn: () => sync[command](syncKey),
    onSuccess: () => showToast({ title: t('sync.confirmation.success', { context: command }) }),
  });
  const returnToKey = () => setIsConfirming(false);

  useEffect(() => generateKey(), [generateKey]);
  usePreventRemove(isConfirming && !activation.isSuccess, returnToKey);
  useEffect(() => {
    if (activation.isSuccess) openOverview();
  }, [activation.isSuccess, openOverview]);

  return isConfirming ? (
    <KeyConfirmationStep syncKey={syncKey} activation={activation} onBack={returnToKey} />
  ) : (
    <KeyDisplayStep syncKey={syncKey} onCopy={copyKey} onContinue={() => setIsConfirming(true)} />
  );
}
