import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IllustratedScreen } from './IllustratedScreen';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Text } from '../../components/Text';
import { TranslatedHeadline } from '../../components/TranslatedHeadline';
import { useBiometrics } from '../../hooks/access/useBiometrics';
import { useServices } from '../../hooks/useServices';

export function BiometricsOfferScreen() {
  const { t } = useTranslation();
  const { lock } = useServices();
  const { name, icon, enableBiometrics } = useBiometrics();
  const biometricsChange = useMutation({ mutationFn: enableBiometrics });

  function acceptOffer() {
    biometricsChange.mutate(undefined, { onSuccess: (isEnabled) => isEnabled && lock.unlockApp() });
  }

  return (
    <IllustratedScreen
      icon={icon}
      footer={
        <>
          <Button
            label={t('auth.biometrics.use', { name })}
            isBusy={biometricsChange.isPending}
            onPress={acceptOffer}
          />
          <Button variant="link" label={t('common.notNow')} onPress={lock.unlockApp} />
        </>
      }
    >
      <TranslatedHeadline isCentered textKey="auth.biometrics" values={{ name }} />
      <Text variant="caption" textAlign="center">
        {t('auth.biometrics.sharedPhoneHint')}
      </Text>
      <ErrorNotice error={biometricsChange.error} />
    </IllustratedScreen>
  );
}
