import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that replaces all open sync screens with the overview. */
export function useOpenSyncOverview() {
  const navigation = useNavigation();
  return useCallback(
    () =>
      navigation.dispatch((state) => {
        const otherRoutes = state.routes.filter(({ name }) => !name.startsWith('Sync'));
        return CommonActions.reset({
          index: otherRoutes.length,
          routes: [...otherRoutes, { name: 'Sync' }],
        });
      }),
    [navigation],
  );
}
