import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)`. iOS is 'inactive' under system dialogs, which is foreground. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};
