import { useEffect, useRef, useState } from 'react';

import { ZIP_MEDIA_TYPE } from '../../constants/mediaTypes';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
import { useServices } from '../../hooks/useServices';
import { AppError } from '../../utils/AppError';

/**
 * `state.step` is 'introduction' (with the last `error`), 'pin', 'running' (with its progress) or
 * 'ready' (with the `archive`). Leaving a step or unmounting cancels the export and deletes its file.
 */
export function useDataExport() {
  const { adapters, dataExport, lock, media } = useServices();
  const [state, setState] = useState({ step: 'introduction' });
  const abortControllerRef = useRef(null);
  const sharedUriRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const deleteArchive = ({ uri }) =>
    sharedUriRef.current === uri ? media.deleteSharedCopy(uri) : media.deletePlaintextCopy(uri);

  function showStep(step) {
    abortControllerRef.current?.abort();
    abortControllerRef.current = new AbortController();
    setState({ step });
  }

  async function runExport(signal) {
    const showProgress = (progress) => setState({ step: 'running', ...progress });
    try {
      showProgress({ stage: 'listing', progress: 0 });
      const archive = await dataExport.createArchive({
        signal,
        onProgress: (progress) => signal.aborted || showProgress(progress),
      });
      signal.addEventListener('abort', () => deleteArchive(archive));
      setState({ step: 'ready', archive });
    } catch (error) {
      if (!(error instanceof AppError)) adapters.crashReporter.recordError('data_export', error);
      if (!signal.aborted) setState({ step: 'introduction', error });
    }
  }

  /** Rejects for a wrong PIN. */
  async function startExport(pin) {
    const { signal } = abortControllerRef.current;
    await lock.verifyPin(pin);
    if (!signal.aborted) runExport(signal);
  }

  const shareMutation = useMutationWithErrorToast(({ uri }) => {
    sharedUriRef.current = uri;
    return adapters.sharing.shareFile({ uri, mediaType: ZIP_MEDIA_TYPE });
  });

  return {
    state,
    requestPin: () => showStep('pin'),
    startExport,
    cancelExport: () => showStep('introduction'),
    shareArchive: () => shareMutation.mutate(state.archive),
    isSharing: shareMutation.isPending,
  };
}
