import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { Column, Overlay, Row } from './layout';
import { SheetPortal } from './SheetHost';
import { Text } from './Text';
import { useAnnouncement } from '../hooks/useAnnouncement';

const SLIDE_DISTANCE = 48;

function SheetPanel({ title, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useAnnouncement(title);

  useEffect(() => {
    Keyboard.dismiss();
    progress.set(withTiming(1, { duration: 200 }));
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [progress]);

  return (
    <Animated.View style={[styles.container, { paddingTop: insets.top + 24 }, fadeStyle]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => onClose()}
      >
        <Overlay backgroundColor="$scrim" />
      </Pressable>
      <Animated.View style={[styles.shrinkable, slideStyle]}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={styles.shrinkable}
        >
          <Column
            flexShrink={1}
            backgroundColor="$background"
            borderTopLeftRadius="$sheet"
            borderTopRightRadius="$sheet"
            borderWidth={1}
            borderBottomWidth={0}
            borderColor="$border"
          >
            <Row
              alignItems="flex-start"
              paddingLeft="$screen"
              paddingRight="$sm"
              paddingTop="$card"
            >
              <Text
                role="heading"
                aria-level={2}
                variant="heading"
                flex={1}
                paddingVertical="$sm"
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
              <IconButton icon={X} label={t('common.close')} onPress={onClose} />
            </Row>
            <ScrollView alwaysBounceVertical={false}>
              <Column
                gap="$md"
                paddingHorizontal="$screen"
                paddingTop="$xs"
                paddingBottom={insets.bottom + 16}
              >
                {children}
              </Column>
            </ScrollView>
          </Column>
        </View>
      </Animated.View>
    </Animated.View>
  );
}

/** A sheet for a choice or a confirmation. Text input belongs on a screen. */
export function BottomSheet({ isOpen, ...props }) {
  return isOpen ? (
    <SheetPortal>
      <SheetPanel {...props} />
    </SheetPortal>
  ) : null;
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  shrinkable: { flexShrink: 1 },
});
