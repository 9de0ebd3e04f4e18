// jest-expo has no mock of the native VideoPlayer class, which expo-video needs at import.
import { EventEmitter } from 'expo';
import { useState } from 'react';

export { View as VideoView } from 'react-native';

export function useVideoPlayer(source) {
  const [player] = useState(() =>
    Object.assign(new EventEmitter(), {
      source,
      status: 'readyToPlay',
      pause() {},
      async replaceAsync() {
        this.emit('statusChange', { status: 'readyToPlay' });
      },
    }),
  );
  return player;
}
