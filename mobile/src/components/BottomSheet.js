import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './IconButton';
import { Column, Overlay, Row } from './layout';
import { ScrollArea } from './ScrollArea';
import { SheetPortal, SheetPresenceContext } from './SheetHost';
import { recordTap, useSecondTapBlock } from './TapGuard';
import { Text } from './Text';
import { ToastOutlet } from './ToastHost';
import { useAnnouncement } from '../hooks/useAnnouncement';

// Reanimated skips timing animations while the phone asks for reduced motion.
const TIMING = { duration: 220 };
// Above the platforms' touch slop, so that scrolling content and picker wheels activate first.
const SWIPE_ACTIVATION_DISTANCE = 20;
const SWIPE_CLOSE_DISTANCE = 80;
const SWIPE_CLOSE_VELOCITY = 800;

function useSheetMotion(onClose) {
  const { isOpen, onExited } = useContext(SheetPresenceContext);
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const progress = useSharedValue(0);
  const dragDistance = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(isOpen ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onExited);
      }),
    );
  }, [isOpen, onExited, progress]);

  const swipeGesture = Gesture.Pan()
    .activeOffsetY(SWIPE_ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const shouldClose =
        isCompleted && (translationY > SWIPE_CLOSE_DISTANCE || velocityY > SWIPE_CLOSE_VELOCITY);
      if (shouldClose) scheduleOnRN(onClose);
      // The panel also returns if `onClose` leaves the sheet open.
      dragDistance.set(withDelay(shouldClose ? TIMING.duration : 0, withTiming(0, TIMING)));
    });

  return {
    swipeGesture,
    fadeStyle: useAnimatedStyle(() => ({ opacity: progress.get() })),
    slideStyle: useAnimatedStyle(() => ({
      transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragDistance.get() }],
    })),
    handleLayout: (event) => panelHeight.set(event.nativeEvent.layout.height),
  };
}

function SheetHeader({ title, onClose }) {
  const { t } = useTranslation();
  return (
    <>
      <Column
        alignSelf="center"
        width={36}
        height={4}
        marginTop="$sm"
        borderRadius="$round"
        backgroundColor="$inputBorder"
      />
      <Row alignItems="flex-start" paddingLeft="$screen" paddingRight="$sm" paddingTop="$xs">
        <Text
          role="heading"
          variant="heading"
          flex={1}
          paddingVertical="$sm"
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
    </>
  );
}

function SheetPanel({ title, onClose, children }) {
  const { isOpen } = useContext(SheetPresenceContext);
  const insets = useSafeAreaInsets();
  const { swipeGesture, fadeStyle, slideStyle, handleLayout } = useSheetMotion(onClose);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useAnnouncement(title);
  useSecondTapBlock(isOpen);

  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  function handleScrimPress(event) {
    recordTap(event);
    onClose();
  }

  return (
    <View style={[styles.container, { paddingTop: insets.top + 24 }]}>
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={!isOpen}
          style={StyleSheet.absoluteFill}
          onPress={handleScrimPress}
        >
          <Overlay backgroundColor="$scrim" />
        </Pressable>
      </Animated.View>
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={[styles.shrinkable, slideStyle]} onLayout={handleLayout}>
          <View
            role="dialog"
            aria-modal={isOpen}
            aria-label={title}
            onAccessibilityEscape={onClose}
            style={styles.shrinkable}
          >
            {isOpen && <ToastOutlet />}
            <Column
              flexShrink={1}
              backgroundColor="$background"
              borderTopLeftRadius="$sheet"
              borderTopRightRadius="$sheet"
              borderWidth={1}
              borderBottomWidth={0}
              borderColor="$border"
            >
              <SheetHeader title={title} onClose={onClose} />
              <ScrollArea ScrollComponent={ScrollView} alwaysBounceVertical={false}>
                <Column
                  gap="$md"
                  paddingHorizontal="$screen"
                  paddingTop="$xs"
                  paddingBottom={insets.bottom + 16}
                >
                  {children}
                </Column>
              </ScrollArea>
            </Column>
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

/** A toast or a notification can open another screen, which the sheet must not cover. */
function OpenSheet(props) {
  return useIsFocused() ? (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  ) : null;
}

/** A sheet for a choice or a confirmation. Text input belongs on a screen. */
export function BottomSheet({ isOpen, ...props }) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  shrinkable: { flexShrink: 1 },
});
