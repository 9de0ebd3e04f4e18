import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CurrentPinForm } from '../../components/access/CurrentPinForm';
import { ForgottenPinButton } from '../../components/access/ForgottenPinButton';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { useBiometrics } from '../../hooks/access/useBiometrics';
import { useServices } from '../../hooks/useServices';

export function UnlockScreen({ navigation }) {
  const { t } = useTranslation();
  const { deviceStatus, lock } = useServices();
  const { isEnabled, name, icon, unlockWithBiometrics } = useBiometrics();
  const isForeground = useStore(deviceStatus.store, (state) => state.isForeground);
  const { mutate: showPrompt, ...prompt } = useMutation({ mutationFn: unlockWithBiometrics });

  // The prompt itself changes the app state, so it opens automatically only once per lock.
  const shouldPrompt = isEnabled && isForeground && prompt.isIdle;
  useEffect(() => {
    if (shouldPrompt) showPrompt();
  }, [shouldPrompt, showPrompt]);

  return (
    <Screen>
      <CurrentPinForm textKey="auth.unlock" onComplete={lock.unlockWithPin} />
      <ErrorNotice error={prompt.error} />
      {isEnabled && (
        <Button
          variant="outline"
          icon={icon}
          label={t('auth.biometrics.use', { name })}
          isBusy={prompt.isPending}
          onPress={showPrompt}
        />
      )}
      <ForgottenPinButton onSignIn={() => navigation.navigate('SignIn')} />
    </Screen>
  );
}
