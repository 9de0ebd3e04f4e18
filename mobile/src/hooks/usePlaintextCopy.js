import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** Provides the URI of a plaintext copy of `file` for as long as the component is mounted. */
export function usePlaintextCopy({ id, key, url, mediaType }) {
  const { media } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState({});
  const requestKey = `${url ?? id}:${attemptCount}`;

  useEffect(() => {
    let isCurrent = true;
    const pendingResult = media.createDisplayCopy({ id, key, url, mediaType }).then(
      (uri) => ({ uri }),
      (error) => ({ error }),
    );
    pendingResult.then((outcome) => isCurrent && setResult({ ...outcome, requestKey }));
    return () => {
      isCurrent = false;
      setResult({});
      pendingResult.then(({ uri }) => uri && media.deletePlaintextCopy(uri));
    };
  }, [media, id, key, url, mediaType, requestKey]);

  // A recycled list row must not show the file of its previous item.
  const { uri, error } = result.requestKey === requestKey ? result : {};
  return { uri, error, retry: () => setAttemptCount(attemptCount + 1) };
}
