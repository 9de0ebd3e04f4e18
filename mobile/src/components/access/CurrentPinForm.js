import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { PinEntry } from './PinEntry';
import { PinHeadline } from './PinHeadline';
import { usePinDelay } from '../../hooks/access/usePinDelay';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../Notice';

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
        <PinEntry onComplete={onComplete} />
      )}
    </>
  );
}
