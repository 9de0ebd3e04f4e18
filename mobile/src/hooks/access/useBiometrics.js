import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BIOMETRICS_FLAG_NAME } from '../../services/access/createBiometricUnlock';
import { useFlag } from '../useFlag';
import { useServices } from '../useServices';

/** The phone's biometric method, with its `name` and `icon`, and the actions that prompt for it. */
export function useBiometrics() {
  const { t } = useTranslation();
  const { biometricUnlock } = useServices();
  const { method } = useStore(biometricUnlock.store);
  const [isFlagSet] = useFlag(BIOMETRICS_FLAG_NAME);
  const promptMessage = t('auth.biometrics.prompt');

  return {
    isAvailable: method !== null,
    isEnabled: method !== null && isFlagSet,
    name: t(`auth.biometrics.methods.${method ?? 'biometrics'}`),
    icon: method === 'faceId' ? ScanFace : Fingerprint,
    enableBiometrics: () =>
      biometricUnlock.enableBiometrics({ promptMessage, cancelLabel: t('common.cancel') }),
    disableBiometrics: biometricUnlock.disableBiometrics,
    unlockWithBiometrics: () =>
      biometricUnlock.unlockWithBiometrics({
        promptMessage,
        cancelLabel: t('auth.biometrics.usePin'),
      }),
  };
}
