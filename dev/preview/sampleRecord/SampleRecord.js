import { useServices } from '@tilia/mobile/src/hooks/useServices';
import { useSession } from '@tilia/mobile/src/hooks/useSession';
import { useEffect } from 'react';

import { addSampleRecord } from './addSampleRecord';
import { FULL_ACCOUNT } from '../../seed/contracts.mjs';

/**
 * Gives Hanna's login its family. End-to-end tests set TILIA_SAMPLE_RECORD to get it for any
 * account, and await TILIA_SAMPLE_RECORD_PROMISE.
 */
export function SampleRecord() {
  const services = useServices();
  const userId = useSession().account?.userId;

  useEffect(() => {
    const options = globalThis.TILIA_SAMPLE_RECORD;
    if (userId === FULL_ACCOUNT.userId || (userId && options))
      globalThis.TILIA_SAMPLE_RECORD_PROMISE = addSampleRecord(services, options);
  }, [services, userId]);

  return null;
}
