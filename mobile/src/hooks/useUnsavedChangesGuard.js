import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/**
 * Asks before the screen is left with unsaved input. Call the returned `disableGuard` after a
 * successful save, before navigating away.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges, { onDiscard } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isGuardDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (!isGuardDisabled.current) {
      const isConfirmed = await requestConfirmation({
        title: t('common.unsavedChanges.title'),
        message: t('common.unsavedChanges.message'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.unsavedChanges.keepEditing'),
      });
      if (!isConfirmed) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function disableGuard() {
    isGuardDisabled.current = true;
  };
}
