import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { TONES } from '../constants/tones';

export function StatusChip({ label, icon, tone }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <Row
      gap={5}
      flexShrink={1}
      paddingHorizontal={10}
      paddingVertical={3}
      borderRadius="$card"
      backgroundColor={backgroundColor}
    >
      {icon && <Icon icon={icon} color={color} size={14} strokeWidth={2} />}
      <Text variant="captionStrong" fontSize={13} color={color} flexShrink={1}>
        {label}
      </Text>
    </Row>
  );
}
