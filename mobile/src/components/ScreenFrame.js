import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './layout';

/** Safe areas, a fixed header, and a footer that stays above the keyboard. It does not scroll. */
export function ScreenFrame({ header, footer, onFooterLayout, children }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  return (
    <Column
      flex={1}
      backgroundColor="$background"
      paddingTop={insets.top}
      paddingBottom={bottomInset}
    >
      {header}
      <Column flex={1}>{children}</Column>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }} onLayout={onFooterLayout}>
          <Column
            gap="$sm"
            paddingHorizontal="$screen"
            paddingTop={10}
            paddingBottom="$md"
            backgroundColor="$background"
          >
            {footer}
          </Column>
        </KeyboardStickyView>
      ) : null}
    </Column>
  );
}
