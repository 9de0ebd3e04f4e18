import { ScrollView, StyleSheet } from 'react-native';

import { ChipGroup } from './Chip';
import { Column } from './layout';

/** A `ChipGroup` on one line, which scrolls from edge to edge of the screen. */
export function ScrollingChipGroup(props) {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.edgeToEdge}>
      <Column paddingHorizontal="$screen">
        <ChipGroup {...props} />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -20 } });
