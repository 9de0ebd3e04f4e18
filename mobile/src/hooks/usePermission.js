import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { queryKeys } from './queryKeys';
import { useMutationWithErrorToast } from './useMutationWithErrorToast';
import { useServices } from './useServices';

/**
 * Tracks a system permission, and checks it again when the user returns from the settings.
 * `permission` is an Expo PermissionResponse, or undefined until it is known.
 */
export function usePermission({ name, getPermission, requestPermission }) {
  const { deviceStatus } = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.device(`${name}Permission`);
  const { data: permission, refetch } = useQuery({
    queryKey,
    queryFn: () => getPermission(),
    staleTime: 0,
  });
  const request = useMutationWithErrorToast(() => requestPermission(), {
    onSuccess: (response) => queryClient.setQueryData(queryKey, response),
  });

  useEffect(
    () =>
      deviceStatus.store.subscribe((state, previousState) => {
        if (state.isForeground && !previousState.isForeground) refetch();
      }),
    [deviceStatus, refetch],
  );

  return { permission, request };
}
