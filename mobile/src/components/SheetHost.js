import { createContext, useCallback, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SetSheetsContext = createContext(null);

/** True for the screens behind an open sheet. */
export const IsBehindSheetContext = createContext(false);

/** `{ isOpen, onExited }` of a sheet. After it closes, it stays mounted until it calls `onExited`. */
export const SheetPresenceContext = createContext(null);

function SheetLayer({ id, isOpen, children }) {
  const setSheets = useContext(SetSheetsContext);
  const onExited = useCallback(
    () => setSheets(({ [id]: _exited, ...others }) => others),
    [id, setSheets],
  );
  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <SheetPresenceContext value={{ isOpen, onExited }}>{children}</SheetPresenceContext>
    </View>
  );
}

/**
 * Renders sheets above its children. A native Modal would also cover the lock screen and escape
 * the app switcher's blur. While `isSuspended`, open sheets are kept but not shown.
 */
export function SheetHost({ isSuspended, children }) {
  const [sheets, setSheets] = useState({});
  const visibleSheets = isSuspended ? [] : Object.entries(sheets);
  const hasOpenSheet = visibleSheets.some(([, sheet]) => sheet.isOpen);

  return (
    <SetSheetsContext value={setSheets}>
      <View style={styles.content} aria-hidden={hasOpenSheet} collapsable={false}>
        <IsBehindSheetContext value={hasOpenSheet}>{children}</IsBehindSheetContext>
      </View>
      {visibleSheets.map(([id, { element, isOpen }]) => (
        <SheetLayer key={id} id={id} isOpen={isOpen}>
          {element}
        </SheetLayer>
      ))}
    </SetSheetsContext>
  );
}

/** Moves `children` to the nearest `SheetHost`. Contexts provided below that host do not reach them. */
export function SheetPortal({ children }) {
  const id = useId();
  const setSheets = useContext(SetSheetsContext);
  useEffect(() => {
    const setIsOpen = (isOpen) =>
      setSheets((sheets) => ({ ...sheets, [id]: { element: children, isOpen } }));
    setIsOpen(true);
    return () => setIsOpen(false);
  }, [id, children, setSheets]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 }, closing: { pointerEvents: 'none' } });
