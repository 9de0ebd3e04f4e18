import { useMemo } from 'react';

import { buildRateTable } from '../../domain/invoices/rates';
import { usePeople } from '../record/useRecord';
import { useSession } from '../useSession';

export function useRateTable() {
  const { account } = useSession();
  const people = usePeople();
  return useMemo(() => buildRateTable(account, people), [account, people]);
}
