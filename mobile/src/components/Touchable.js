import { useId, useLayoutEffect } from 'react';
import { Pressable } from 'react-native';

import { blockSecondTapOnControl, recordTap } from './TapGuard';

const PRESSED_STYLE = { opacity: 0.6 };
const DISABLED_STYLE = { opacity: 0.45 };

/** The base of every control. `onPress` receives no event, so it can be a mutation's `mutate`. */
export function Touchable({
  role = 'button',
  label,
  isDisabled = false,
  style,
  onPress,
  ...props
}) {
  const id = useId();

  // After an unmount or a new label, a second tap would trigger another action.
  useLayoutEffect(() => () => blockSecondTapOnControl(id), [id, label]);

  function handlePress(event) {
    recordTap(event, id);
    onPress?.();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDisabled && DISABLED_STYLE]}
      {...props}
    />
  );
}
