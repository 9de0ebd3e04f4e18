import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import { useServices } from '../useServices';

/** Whether the account has a blob. `staleTime` is 0 because another phone can create or delete it. */
export function useHasSyncBlob(options) {
  const { sync } = useServices();
  return useQuery({
    queryKey: queryKeys.sync.hasBlob,
    queryFn: sync.hasBlob,
    staleTime: 0,
    ...options,
  });
}
