import { useMutation } from '@tanstack/react-query';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { PIN_LENGTH } from '../../domain/access/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { CodeInput } from '../CodeInput';
import { Column } from '../layout';
import { Text } from '../Text';

// iOS's number-pad follows the phone's numerals, and some of them exceed a cell's one UTF-16 unit.
const KEYBOARD_TYPE = Platform.select({ ios: 'ascii-capable-number-pad', default: 'number-pad' });

/** Awaits `onComplete(pin)` after the last digit, then empties the cells and shows any error. */
export function PinInput({ onComplete }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const inputState = useRef({ digitCount: 0, isFocusMoveExpected: false });
  const attempt = useMutation({
    mutationFn: async (pin) => onComplete(pin),
    onError: () => void notificationAsync(NotificationFeedbackType.Error),
    onSettled: () => inputRef.current?.clear(),
  });
  const errorMessage = attempt.error && getErrorMessage(attempt.error, t);
  useAnnouncement(errorMessage);

  // The library throws on Backspace after a skipped cell, so focusing a cell clears the input.
  function handleFocus() {
    const { digitCount, isFocusMoveExpected } = inputState.current;
    inputState.current.isFocusMoveExpected = false;
    if (digitCount > 0 && !isFocusMoveExpected) inputRef.current.clear();
  }

  function handleChangeText(pin) {
    inputState.current = { digitCount: pin.length, isFocusMoveExpected: true };
    if (pin.length === PIN_LENGTH && !attempt.isPending) attempt.mutate(pin);
    else if (pin.length > 0 && attempt.isError) attempt.reset();
  }

  return (
    <Column gap={10}>
      <CodeInput
        ref={inputRef}
        label={t('auth.pin.label')}
        length={PIN_LENGTH}
        isInvalid={attempt.isError}
        keyboardType={KEYBOARD_TYPE}
        secureTextEntry
        autoFocus
        onFocus={handleFocus}
        onChangeText={handleChangeText}
      />
      <Column minHeight={20}>
        {errorMessage ? (
          <Text role="alert" variant="caption" color="$danger" textAlign="center">
            {errorMessage}
          </Text>
        ) : null}
      </Column>
    </Column>
  );
}
