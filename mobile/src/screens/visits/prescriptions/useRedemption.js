import { useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getRedemptionState, isFinalRedemptionError } from '../../../domain/visits/prescriptions';
import { useShowError } from '../../../hooks/useShowError';
import { useRedeemPrescription } from '../../../hooks/visits/usePrescriptions';

/** Redeems the prescription, then calls `onBeforeNavigate` and replaces the screen with its detail. */
export function useRedemption(id) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useShowError();
  const { mutate, reset, isPending, error } = useRedeemPrescription(id);

  function redeemPrescription(request, { onBeforeNavigate } = {}) {
    function openPrescription() {
      onBeforeNavigate?.();
      navigation.popTo('Prescription', { id });
    }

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
