import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { PinHeadline } from './PinHeadline';
import { PinInput } from './PinInput';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLock } from '../../hooks/useLock';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../Notice';

const SECOND_MS = 1000;

/** Returns the whole seconds until the next PIN attempt is accepted, or 0. */
function usePinDelay() {
  const { lock } = useServices();
  const hasDelay = useLock().delayEndMs > 0;
  const subscribeToTicks = useCallback(
    (onTick) => {
      const intervalId = hasDelay ? setInterval(onTick, SECOND_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [hasDelay],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.ceil(lock.getRemainingDelayMs() / SECOND_MS),
  );
}

const formatCountdown = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Asks for the stored PIN, or counts down while further attempts are delayed. */
export function CurrentPinForm({ textKey, onComplete }) {
  const { t } = useTranslation();
  const delaySeconds = usePinDelay();
  const delayMessage = delaySeconds > 0 ? t('auth.pin.delayMessage') : null;
  useAnnouncement(delayMessage);

  return (
    <>
      <PinHeadline textKey={textKey} />
      {delayMessage ? (
        <Notice
          tone="warning"
          icon={Hourglass}
          title={t('auth.pin.delayTitle', { countdown: formatCountdown(delaySeconds) })}
          message={delayMessage}
        />
      ) : (
        <PinInput onComplete={onComplete} />
      )}
    </>
  );
}
