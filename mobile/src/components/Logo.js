import Svg, { Path } from 'react-native-svg';

import { Column } from './layout';
import { useThemeColor } from '../hooks/useThemeColors';

const OUTLINE_PATH =
  'M52 5C47 21 13 30 13 57c0 15 11 24 22 24 7 0 12-3 15-8 3 6 9 10 17 10 12 0 21-11 21-25C88 31 58 23 52 5Z';
const VEIN_PATH =
  'M51 28c-1 16-1 31-1 45 0 9-2 16-6 22M50 66 31 53M50 66l20-13M50 50 39 41M50 50l12-9';

/** The linden leaf. `color` is a theme token; remaining props position it. */
export function Logo({ size, color = '$brand', strokeWidth = 4, ...props }) {
  const colorValue = useThemeColor(color);
  return (
    <Column aria-hidden pointerEvents="none" {...props}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        fill="none"
        stroke={colorValue}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={OUTLINE_PATH} />
        <Path d={VEIN_PATH} />
      </Svg>
    </Column>
  );
}
