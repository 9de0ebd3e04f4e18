import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ChipGroup } from './Chip';
import { Column } from './layout';

const SCREEN_MARGIN = 20;

/** A `ChipGroup` on one line, which scrolls from edge to edge and centers a newly selected chip. */
export function ScrollingChipGroup(props) {
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const layoutsRef = useRef(new Map());

  useEffect(() => {
    const layout = layoutsRef.current.get(props.value);
    if (!layout) return;
    const x = SCREEN_MARGIN + layout.x + (layout.width - width) / 2;
    scrollViewRef.current.scrollTo({ x: Math.max(0, x) });
  }, [props.value, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.edgeToEdge}
    >
      <Column paddingHorizontal="$screen">
        <ChipGroup
          {...props}
          onChipLayout={(value, layout) => layoutsRef.current.set(value, layout)}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SCREEN_MARGIN } });
