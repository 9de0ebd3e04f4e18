import { createContext, useContext, useEffect, useState } from 'react';

// The offset at which a screen's headline has mostly left the viewport.
const HEADLINE_SCROLL_OFFSET = 44;

export const SetScreenTitleContext = createContext(null);

/** The screen's title while its headline is scrolled out of view, otherwise null. */
export const ScrolledTitleContext = createContext(null);

/** Makes `title` the text that the enclosing `ScreenFrame` shows in its header after scrolling. */
export function useScreenTitle(title) {
  const setTitle = useContext(SetScreenTitleContext);
  useEffect(() => {
    setTitle?.(title);
    return () => setTitle?.(null);
  }, [setTitle, title]);
}

/** Returns `[isScrolled, handleScroll]`: a prop for `ScreenFrame`, and the `onScroll` that sets it. */
export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);
  const handleScroll = (event) =>
    setIsScrolled(event.nativeEvent.contentOffset.y > HEADLINE_SCROLL_OFFSET);
  return [isScrolled, handleScroll];
}
