import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CurrentPinForm } from '../../components/access/CurrentPinForm';
import { ForgottenPinButton } from '../../components/access/ForgottenPinButton';
import { NewPinForm } from '../../components/access/NewPinForm';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { showToast } from '../../hooks/toasts';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useLock } from '../../hooks/useLock';
import { useServices } from '../../hooks/useServices';

function PinChangeSteps({ onClose }) {
  const { t } = useTranslation();
  const { lock } = useServices();
  const requestConfirmation = useConfirmation();
  const [isVerified, setIsVerified] = useState(false);

  async function verifyPin(pin) {
    await lock.verifyPin(pin);
    setIsVerified(true);
  }

  async function confirmSignIn() {
    const isConfirmed = await requestConfirmation({
      title: t('auth.signIn.reasons.forgottenPin.title'),
      message: t('auth.signIn.reasons.forgottenPin.message'),
      confirmLabel: t('auth.signIn.submit'),
      variant: 'primary',
    });
    if (!isConfirmed) return;
    onClose();
    lock.requireSignIn();
  }

  function handleSaved() {
    showToast({ title: t('profile.changePin.success') });
    onClose();
  }

  return isVerified ? (
    <NewPinForm onSaved={handleSaved} />
  ) : (
    <>
      <CurrentPinForm textKey="profile.changePin" onComplete={verifyPin} />
      <ForgottenPinButton onSignIn={confirmSignIn} />
    </>
  );
}

export function ChangePinScreen({ navigation }) {
  // A lock discards the steps, so that no entered PIN or attempt message outlives it.
  const isUnlocked = useLock().status === 'unlocked';
  return (
    <Screen header={<ScreenHeader />}>
      {isUnlocked && <PinChangeSteps onClose={navigation.goBack} />}
    </Screen>
  );
}
