import { View } from 'react-native';

/** A test finds the room by its label, reads its `url` and fires its 'load' and 'error' events. */
export function RoomView({ label, ...props }) {
  return <View aria-label={label} {...props} />;
}
