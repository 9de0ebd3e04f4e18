import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PinHeadline } from './PinHeadline';
import { PinInput } from './PinInput';
import { validateNewPin } from '../../domain/access/pinRules';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { AppError } from '../../utils/AppError';

/** Takes a new PIN twice, stores it and calls `onSaved`. */
export function NewPinForm({ onSaved }) {
  const { t } = useTranslation();
  const { lock } = useServices();
  const [firstPin, setFirstPin] = useState(null);
  const textKey = firstPin ? 'auth.pin.repeat' : 'auth.pin.choose';
  useAnnouncement(t(`${textKey}.subtitle`));

  function choosePin(pin) {
    validateNewPin(pin);
    setFirstPin(pin);
  }

  async function confirmPin(pin) {
    if (pin !== firstPin) {
      setFirstPin(null);
      throw new AppError('pin_mismatch', 'pin differs from firstPin');
    }
    await lock.setPin(pin);
    onSaved();
  }

  return (
    <>
      <PinHeadline textKey={textKey} />
      <PinInput onComplete={firstPin ? confirmPin : choosePin} />
    </>
  );
}
