import { useNavigation } from '@react-navigation/native';
import { notificationAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useShowError } from '../../../hooks/useShowError';
import { useRedeemPrescription } from '../../../hooks/visits/usePrescriptions';

// After these refusals no other pharmacy or address can succeed.
const FINAL_ERROR_CODES = ['prescription_expired', 'prescription_already_redeemed'];

/** Redeems the prescription, then calls `onLeave` and replaces the screen with its detail. */
export function useRedemption(id) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showError = useShowError();
  const { mutate, reset, isPending, error } = useRedeemPrescription(id);

  function redeemPrescription(request, { onLeave } = {}) {
    function openPrescription() {
      onLeave?.();
      navigation.popTo('Prescription', { id });
    }

    mutate(request, {
      onSuccess({ redemption }) {
        notificationAsync();
        AccessibilityInfo.announceForAccessibility(t(`visits.redemption.${redemption}.title`));
        openPrescription();
      },
      onError(refusal) {
        if (!FINAL_ERROR_CODES.includes(refusal.code)) return;
        showError(refusal);
        openPrescription();
      },
    });
  }

  return { redeemPrescription, clearError: reset, isPending, error };
}
