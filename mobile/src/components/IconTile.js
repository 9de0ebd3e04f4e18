import { Icon } from './Icon';
import { Center } from './layout';
import { TONES } from '../constants/tones';

export function IconTile({ icon, tone = 'brand', size = 40 }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <Center width={size} height={size} borderRadius="$input" backgroundColor={backgroundColor}>
      <Icon icon={icon} color={color} size={size / 2} />
    </Center>
  );
}
