import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ChipGroup } from './Chip';
import { Column } from './layout';

const SCREEN_MARGIN = 20;

/** A `ChipGroup` on one line, which scrolls from edge to edge and centers the selected chip. */
export function ScrollingChipGroup(props) {
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [layouts, setLayouts] = useState({});
  const layout = layouts[props.value];
  const offset = layout && Math.max(0, SCREEN_MARGIN + layout.x + (layout.width - width) / 2);

  useEffect(() => {
    if (offset !== undefined) scrollViewRef.current.scrollTo({ x: offset });
  }, [offset]);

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
          onChipLayout={(value, chipLayout) =>
            setLayouts((others) => ({ ...others, [value]: chipLayout }))
          }
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -SCREEN_MARGIN } });
