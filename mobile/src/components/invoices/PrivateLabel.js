import Lock from 'lucide-react-native/icons/lock';

import { Icon } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';

/** The accessory of a section that the insurer cannot read. */
export function PrivateLabel({ children }) {
  return (
    <Row gap={5} flexShrink={1}>
      <Icon icon={Lock} color="$textMuted" size={14} />
      <Text variant="caption" flexShrink={1}>
        {children}
      </Text>
    </Row>
  );
}
