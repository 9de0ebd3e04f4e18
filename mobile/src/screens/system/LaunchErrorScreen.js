import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import { SupportHint } from './SupportHint';
import { Button } from '../../components/Button';
import { EmptyView } from '../../components/EmptyView';
import { ErrorView } from '../../components/ErrorView';
import { Screen } from '../../components/Screen';
import { SheetProvider } from '../../components/SheetProvider';
import { ThemedNavigationContainer } from '../../components/ThemedNavigationContainer';
import { ToastHost } from '../../components/ToastHost';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';

const UNDECRYPTABLE_DATA_CODES = ['device_key_missing', 'storage_unreadable'];

function RestoreOffer({ onRetry }) {
  const { t } = useTranslation();
  const { lifecycle } = useServices();
  const requestConfirmation = useConfirmation();
  const erasure = useMutationWithErrorToast(lifecycle.eraseLocalData);

  async function confirmErasure() {
    const isConfirmed = await requestConfirmation({
      title: t('common.unreadableData.confirmTitle'),
      message: t('common.unreadableData.confirmMessage'),
      confirmLabel: t('common.unreadableData.confirm'),
      requiresAcknowledgement: true,
    });
    if (isConfirmed) erasure.mutate();
  }

  return (
    <EmptyView
      icon={KeyRound}
      tone="warning"
      title={t('common.unreadableData.title')}
      message={t('common.unreadableData.message')}
      action={{
        label: t('common.unreadableData.restore'),
        isBusy: erasure.isPending,
        onPress: confirmErasure,
      }}
    >
      <Button variant="link" label={t('common.retry')} onPress={onRetry} />
    </EmptyView>
  );
}

export function LaunchErrorScreen({ error, onRetry }) {
  return (
    <ThemedNavigationContainer>
      <ToastHost>
        <SheetProvider>
          <Screen>
            {UNDECRYPTABLE_DATA_CODES.includes(error.code) ? (
              <RestoreOffer onRetry={onRetry} />
            ) : (
              <ErrorView error={error} onRetry={onRetry} />
            )}
            <SupportHint />
          </Screen>
        </SheetProvider>
      </ToastHost>
    </ThemedNavigationContainer>
  );
}
