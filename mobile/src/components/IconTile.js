import { Icon } from './Icon';
import { Center } from './layout';
import { TONES } from '../constants/tones';

export function IconTile({ icon, tone = 'brand' }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <Center width={40} height={40} borderRadius="$input" backgroundColor={backgroundColor}>
      <Icon icon={icon} color={color} />
    </Center>
  );
}
