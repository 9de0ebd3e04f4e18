import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '../queryKeys';
import { useServices } from '../useServices';

/** Whether the account has a cloud copy. Another phone can change that at any time. */
export function useHasSyncBlob(options) {
  const { sync } = useServices();
  return useQuery({
    queryKey: queryKeys.sync.hasBlob,
    queryFn: sync.hasBlob,
    staleTime: 0,
    ...options,
  });
}
