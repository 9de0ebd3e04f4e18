import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Column } from './layout';
import { ScreenFrame } from './ScreenFrame';
import { useRefreshControl } from '../hooks/useRefreshControl';

// Leaves room for the hint or error below the focused field.
const FOCUSED_FIELD_MARGIN = 36;

/** A scrolling screen. Its children are spaced evenly; `footer` holds the main action. */
export function Screen({ header, footer, onRefresh, scrollRef, children }) {
  const [footerHeight, setFooterHeight] = useState(0);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame
      header={header}
      footer={footer}
      onFooterLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        ref={scrollRef}
        tabIndex={0}
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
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
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
