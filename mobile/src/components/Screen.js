import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Column } from './layout';
import { ScreenFrame } from './ScreenFrame';
import { ScrollArea } from './ScrollArea';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useIsScrolled } from '../hooks/useScreenTitle';

// Leaves room for the hint or error below the focused field.
const FOCUSED_FIELD_MARGIN = 36;

/** A scrolling screen. Its children are spaced evenly; `footer` holds the main action. */
export function Screen({ header, footer, onRefresh, children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, handleScroll] = useIsScrolled();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame
      header={header}
      footer={footer}
      isScrolled={isScrolled}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <ScrollArea
        ScrollComponent={KeyboardAwareScrollView}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
        onScroll={handleScroll}
      >
        <Column
          flexGrow={1}
          gap="$card"
          paddingHorizontal="$screen"
          paddingTop={header ? '$xs' : '$lg'}
          paddingBottom="$xl"
        >
          {children}
        </Column>
      </ScrollArea>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
