import { Center } from './layout';
import { Text } from './Text';
import { TONES } from '../constants/tones';

export function Avatar({ name, tone = 'brand', size = 52 }) {
  const { color, backgroundColor } = TONES[tone];
  const [initial] = name.trim().toUpperCase();
  return (
    <Center
      aria-hidden
      width={size}
      height={size}
      borderRadius="$round"
      backgroundColor={backgroundColor}
    >
      <Text
        variant="heading"
        color={color}
        fontSize={size * 0.42}
        lineHeight={size * 0.55}
        allowFontScaling={false}
      >
        {initial}
      </Text>
    </Center>
  );
}
