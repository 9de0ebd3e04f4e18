import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useFocusedInputHandler } from 'react-native-keyboard-controller';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../hooks/useServices';

/** Reports the user's activity. While `isHidden`, the children stay mounted but out of reach. */
export function ProtectedContent({ isHidden, children }) {
  const { idleLock, lock } = useServices();
  const { recordActivity } = idleLock;

  // The on-screen keyboard is another window, whose touches do not reach this view.
  useFocusedInputHandler(
    {
      onChangeText: () => {
        'worklet';
        scheduleOnRN(recordActivity);
      },
    },
    [recordActivity],
  );

  // A subscription runs before the lock screen mounts, so it does not blur the PIN input.
  useEffect(
    () =>
      lock.store.subscribe(({ status }, previousState) => {
        if (status !== previousState.status) Keyboard.dismiss();
      }),
    [lock],
  );

  function handleTouchCapture() {
    recordActivity();
    return false;
  }

  return (
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[styles.content, isHidden && styles.hidden]}
      onStartShouldSetResponderCapture={handleTouchCapture}
      // TalkBack activates a control without a touch.
      onClickCapture={recordActivity}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // `display: 'none'` would destroy the native views with their scroll positions.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
