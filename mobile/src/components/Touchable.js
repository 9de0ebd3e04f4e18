import { Pressable } from 'react-native';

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
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE, isDisabled && DISABLED_STYLE]}
      {...props}
    />
  );
}
