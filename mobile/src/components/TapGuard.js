import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';

const DOUBLE_TAP_TIMEOUT_MS = 400;
const DOUBLE_TAP_SLOP = 40;

const IDLE_STATE = { tap: null, isBlocking: false };
const store = createStore(() => IDLE_STATE);
let timeoutId;

/** Stores the position of a press on `controlId`. TalkBack's presses have none and are ignored. */
export function recordTap(event, controlId) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  if (pageX === undefined) return;
  store.setState({ tap: { pageX, pageY, controlId }, isBlocking: false });
  clearTimeout(timeoutId);
  timeoutId = setTimeout(() => store.setState(IDLE_STATE), DOUBLE_TAP_TIMEOUT_MS);
}

/** Blocks touches around the last tap until DOUBLE_TAP_TIMEOUT_MS after it. */
export function blockSecondTap() {
  if (store.getState().tap) store.setState({ isBlocking: true });
}

/** Calls `blockSecondTap` if the last tap pressed `controlId`. */
export function blockSecondTapOnControl(controlId) {
  if (store.getState().tap?.controlId === controlId) blockSecondTap();
}

/** For a screen or sheet: calls `blockSecondTap` on mount, on unmount and when `key` changes. */
export function useSecondTapBlock(key) {
  useLayoutEffect(() => {
    blockSecondTap();
    return blockSecondTap;
  }, [key]);
}

/**
 * Absorbs the second tap of a double tap if the first one changed what lies under the finger.
 * Taps elsewhere, and repeated taps on a control that stays, pass through.
 */
export function TapGuard({ children }) {
  const rootRef = useRef(null);
  const [origin, setOrigin] = useState({ pageX: 0, pageY: 0 });
  const tap = useStore(store, (state) => (state.isBlocking ? state.tap : null));

  function measureOrigin() {
    rootRef.current?.measure((x, y, width, height, pageX, pageY) => setOrigin({ pageX, pageY }));
  }

  return (
    <View ref={rootRef} style={styles.root} onLayout={measureOrigin}>
      {children}
      {tap && (
        <View
          aria-hidden
          collapsable={false}
          style={[
            styles.blocker,
            { left: tap.pageX - origin.pageX, top: tap.pageY - origin.pageY },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  blocker: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    marginLeft: -DOUBLE_TAP_SLOP,
    marginTop: -DOUBLE_TAP_SLOP,
  },
});
