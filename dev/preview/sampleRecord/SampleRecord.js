import { useServices } from '@tilia/mobile/src/hooks/useServices';
import { useSession } from '@tilia/mobile/src/hooks/useSession';
import { useEffect } from 'react';

import { addSampleRecord } from './addSampleRecord';
import { FULL_ACCOUNT } from '../../seed/contracts.mjs';

/** Gives Hanna's login its family. End-to-end tests set the global to get it for any account. */
export function SampleRecord() {
  const services = useServices();
  const userId = useSession().account?.userId;

  useEffect(() => {
    const options = globalThis.TILIA_SAMPLE_RECORD;
    if (userId === FULL_ACCOUNT.userId || (userId && options)) addSampleRecord(services, options);
  }, [services, userId]);

  return null;
}
