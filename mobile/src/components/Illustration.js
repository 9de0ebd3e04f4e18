import { Icon } from './Icon';
import { Center } from './layout';
import { Logo } from './Logo';
import { TONES } from '../constants/tones';

function Ring({ size, color, opacity }) {
  return (
    <Center
      position="absolute"
      width={size}
      height={size}
      borderRadius="$round"
      borderWidth={1}
      borderColor={color}
      opacity={opacity}
    />
  );
}

/** An icon inside concentric rings, for empty, waiting and success states. */
export function Illustration({ icon, tone = 'brand', size = 196 }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <Center aria-hidden width={size} height={size} alignSelf="center">
      <Ring size={size} color={color} opacity={0.14} />
      <Ring size={size * 0.75} color={color} opacity={0.32} />
      <Center
        width={size * 0.53}
        height={size * 0.53}
        borderRadius="$round"
        backgroundColor={backgroundColor}
      >
        <Icon icon={icon} color={color} size={size * 0.24} strokeWidth={1.4} />
      </Center>
      <Logo
        size={size * 0.17}
        strokeWidth={5}
        position="absolute"
        top={size * 0.115}
        right={size * 0.03}
        rotate="35deg"
      />
    </Center>
  );
}
