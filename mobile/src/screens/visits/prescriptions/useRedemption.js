import { useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import {
  getRedemptionState,
  isFinalRedemptionError,
  isRedeemable,
} from '../../../domain/visits/prescriptions';
import { useShowError } from '../../../hooks/useShowError';
import { usePrescription, useRedeemPrescription } from '../../../hooks/visits/usePrescriptions';

/** Redeems the prescription, then calls `onBeforeNavigate` and replaces the screen with its detail. */
export function useRedemption(id, { onBeforeNavigate } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useShowError();
  const { mutate, reset, isPending, error } = useRedeemPrescription(id);
  const { data: storedPrescription } = usePrescription(id);

  function openPrescription() {
    onBeforeNavigate?.();
    navigation.popTo('Prescription', { id });
  }

  // After a lost response, the refetched prescription shows that the request took effect.
  const isErrorObsolete = Boolean(
    error &&
    !isFinalRedemptionError(error) &&
    storedPrescription &&
    !isRedeemable(storedPrescription),
  );
  const handleObsoleteError = useEffectEvent(openPrescription);
  useEffect(() => {
    if (isErrorObsolete) handleObsoleteError();
  }, [isErrorObsolete]);

  function redeemPrescription(request) {
    mutate(request, {
      onSuccess(prescription) {
        const state = getRedemptionState(prescription);
        if (state !== 'pending') notificationAsync();
        AccessibilityInfo.announceForAccessibility(t(`visits.redemption.${state}.title`));
        openPrescription();
      },
      onError(redemptionError) {
        if (!isFinalRedemptionError(redemptionError)) return;
        showError(redemptionError);
        openPrescription();
      },
    });
  }

  return { redeemPrescription, clearError: reset, isPending, error };
}
