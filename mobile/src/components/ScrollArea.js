import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { useTabReselection } from '../hooks/useTabReselection';
import { getRevealOffset } from '../utils/getRevealOffset';

// Collects the requests of one action, and lets the footer and the content finish their layout.
const REVEAL_DELAY_MS = 100;

const RevealContext = createContext(() => {});

function measureRequest({ viewRef, edge }, contentView) {
  return new Promise((resolve) => {
    viewRef.current.measureLayout(contentView, (x, top, width, height) =>
      resolve({ top, height, edge }),
    );
  });
}

/** A vertical `ScrollComponent` whose descendants can scroll themselves into view. */
export function ScrollArea({ ScrollComponent, onScroll, children, ...props }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewport = useRef({ offset: 0, height: 0 });
  const pendingRequests = useRef([]);
  const isMotionReduced = useReducedMotion();
  useTabReselection(() => scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced }));

  const revealView = useCallback(
    (viewRef, edge) => {
      async function revealTopmostView() {
        const requests = pendingRequests.current.splice(0).filter((item) => item.viewRef.current);
        if (requests.length === 0) return;
        const targets = await Promise.all(
          requests.map((request) => measureRequest(request, contentRef.current)),
        );
        const [target] = targets.sort((first, second) => first.top - second.top);
        const { offset, height } = viewport.current;
        const keyboardHeight = KeyboardController.isVisible()
          ? KeyboardController.state().height
          : 0;
        const y = getRevealOffset(target, { offset, height: height - keyboardHeight });
        if (y !== offset) scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
      }

      if (pendingRequests.current.length === 0) setTimeout(revealTopmostView, REVEAL_DELAY_MS);
      pendingRequests.current.push({ viewRef, edge });
    },
    [isMotionReduced],
  );

  function handleScroll(event) {
    viewport.current.offset = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  function handleLayout(event) {
    viewport.current.height = event.nativeEvent.layout.height;
  }

  return (
    <ScrollComponent
      ref={scrollRef}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onLayout={handleLayout}
      {...props}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollComponent>
  );
}

/**
 * Returns `revealView(viewRef, edge?)`, which scrolls the enclosing `ScrollArea`, if there is one.
 * Of a view taller than the viewport, `edge` is shown: 'top' by default, or 'bottom'.
 */
export function useRevealView() {
  return useContext(RevealContext);
}

/** Scrolls its children into view on mount and when `trigger` changes, unless `trigger` is falsy. */
export function ScrollIntoView({ trigger = true, children }) {
  const viewRef = useRef(null);
  const revealView = useRevealView();
  useEffect(() => {
    if (trigger) revealView(viewRef);
  }, [trigger, revealView]);
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
