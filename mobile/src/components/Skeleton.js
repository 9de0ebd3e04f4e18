import { View, styled } from '@tamagui/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { CardList } from './Card';
import { Column, Row } from './layout';

export const SkeletonBlock = styled(View, {
  height: 14,
  borderRadius: '$page',
  backgroundColor: '$surfaceMuted',
});

/** Wraps `SkeletonBlock`s that are arranged in the shape of the loading content. */
export function Skeleton({ children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={animatedStyle}
    >
      <Column gap="$card">{children}</Column>
    </Animated.View>
  );
}

export function ListSkeleton({ rowCount = 4 }) {
  return (
    <Skeleton>
      <CardList>
        {Array.from({ length: rowCount }, (_, index) => (
          <Row key={index} gap="$md" height={63}>
            <SkeletonBlock width={40} height={40} borderRadius="$input" />
            <Column flex={1} gap="$sm">
              <SkeletonBlock width="60%" />
              <SkeletonBlock width="35%" height={10} />
            </Column>
          </Row>
        ))}
      </CardList>
    </Skeleton>
  );
}
