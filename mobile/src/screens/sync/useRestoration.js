import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '../../hooks/toasts';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useServices';

export function useRestoration() {
  const { t } = useTranslation();
  const { record, sync } = useServices();
  const { request: permissionRequest } = useNotificationPermission();
  const [phase, setPhase] = useState('downloading');

  const restoration = useMutation({
    mutationFn: ({ syncKey }) => sync.restore(syncKey, { onPhaseChange: setPhase }),
    onMutate: () => Keyboard.dismiss(),
    onSuccess() {
      showToast({ title: t('sync.restore.success') });
      // Restored reminders skip the editor, which is where the app otherwise asks.
      const reminders = [...record.store.getState().entries.reminder.values()];
      if (reminders.some(({ value }) => value.isActive)) permissionRequest.mutate();
    },
  });
  return { restoration, phase };
}
