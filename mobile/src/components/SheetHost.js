import { createContext, useCallback, useContext, useEffect, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SheetHostContext = createContext(null);

/**
 * Renders sheets above its children. A native Modal would also cover the lock screen and escape
 * the app switcher's blur. While `isSuspended`, open sheets are kept but not shown.
 */
export function SheetHost({ isSuspended, children }) {
  const [sheets, setSheets] = useState({});
  const setSheet = useCallback((id, element) => {
    setSheets(({ [id]: _previous, ...others }) =>
      element ? { ...others, [id]: element } : others,
    );
  }, []);
  const openSheets = isSuspended ? [] : Object.entries(sheets);

  return (
    <SheetHostContext value={setSheet}>
      <View style={styles.content} aria-hidden={openSheets.length > 0} collapsable={false}>
        {children}
      </View>
      {openSheets.map(([id, element]) => (
        <View key={id} style={StyleSheet.absoluteFill}>
          {element}
        </View>
      ))}
    </SheetHostContext>
  );
}

/** Moves `children` to the nearest `SheetHost`. Contexts provided below that host do not reach them. */
export function SheetPortal({ children }) {
  const id = useId();
  const setSheet = useContext(SheetHostContext);
  useEffect(() => setSheet(id, children), [id, children, setSheet]);
  useEffect(() => () => setSheet(id, null), [id, setSheet]);
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
