import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Center, Column, Divider, Overlay } from './layout';
import { IsBehindSheetContext } from './SheetHost';
import { useSecondTapBlock } from './TapGuard';
import { MaxFontScaleContext, Text } from './Text';
import { ToastOutlet, useHasToast } from './ToastHost';
import { useLargeTextScale } from '../hooks/useHasLargeText';
import { ScrolledTitleContext, SetScreenTitleContext } from '../hooks/useScreenTitle';

/** Replaces the header on a scrolled screen that has none. Screen readers have the headline. */
function TitleBar({ title }) {
  return (
    <Center aria-hidden height={44} paddingHorizontal="$screen" backgroundColor="$background">
      <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
    </Center>
  );
}

function ScreenToast() {
  const isFocused = useIsFocused();
  const isBehindSheet = useContext(IsBehindSheetContext);
  return isFocused && !isBehindSheet ? <ToastOutlet /> : null;
}

/**
 * Safe areas, a fixed header, and a toast and footer that stay above the keyboard. It does not
 * scroll. While `isScrolled`, the header shows the title of the content's `Headline`.
 */
export function ScreenFrame({ header, footer, isScrolled = false, onFooterLayout, children }) {
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const hasToast = useHasToast();
  // The toast and the footer do not scroll, so large text in them would leave no room for content.
  const maxFooterFontScale = Math.max(1, useLargeTextScale());
  const [title, setTitle] = useState(null);
  const scrolledTitle = isScrolled ? title : null;
  useSecondTapBlock();

  return (
    <Column
      flex={1}
      backgroundColor="$background"
      paddingTop={insets.top}
      paddingBottom={tabBarHeight === undefined ? insets.bottom : 0}
    >
      <ScrolledTitleContext value={scrolledTitle}>{header}</ScrolledTitleContext>
      <Column flex={1}>
        <SetScreenTitleContext value={setTitle}>{children}</SetScreenTitleContext>
        {isScrolled && (
          <Overlay bottom="auto">
            {!header && scrolledTitle ? <TitleBar title={scrolledTitle} /> : null}
            <Divider />
          </Overlay>
        )}
      </Column>
      <KeyboardStickyView
        offset={{ opened: tabBarHeight ?? insets.bottom }}
        onLayout={onFooterLayout}
      >
        <Column backgroundColor="$background">
          <MaxFontScaleContext value={maxFooterFontScale}>
            {hasToast && <ScreenToast />}
            {footer ? (
              <Column gap="$sm" paddingHorizontal="$screen" paddingTop={10} paddingBottom="$md">
                {footer}
              </Column>
            ) : null}
          </MaxFontScaleContext>
        </Column>
      </KeyboardStickyView>
    </Column>
  );
}
