import { useId } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Column, Overlay } from './layout';
import { Logo } from './Logo';
import { useThemeColors } from '../hooks/useThemeColors';

const DEFAULT_DECORATION = (
  <Logo
    size={160}
    color="$onHero"
    strokeWidth={1.2}
    opacity={0.18}
    position="absolute"
    top={-8}
    right={-52}
    rotate="-18deg"
  />
);

/** The green gradient card. Text on it uses `$onHero` or `$onHeroMuted`. */
export function HeroCard({ decoration = DEFAULT_DECORATION, children, ...props }) {
  const colors = useThemeColors();
  const gradientId = useId();
  return (
    <Column
      padding={18}
      borderRadius="$hero"
      backgroundColor="$heroEnd"
      overflow="hidden"
      {...props}
    >
      <Overlay aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
        {decoration}
      </Overlay>
      {children}
    </Column>
  );
}
