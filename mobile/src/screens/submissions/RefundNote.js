import PiggyBank from 'lucide-react-native/icons/piggy-bank';

import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useRefundWarning } from '../../hooks/submissions/useRefundWarning';
import { useAnnouncement } from '../../hooks/useAnnouncement';

/** Stands in a footer above the button that sends `invoices`, so that it is in view before the tap. */
export function RefundNote({ invoices }) {
  const warning = useRefundWarning()(invoices);
  useAnnouncement(warning || null);
  if (!warning) return null;
  return (
    <Row
      gap="$sm"
      paddingHorizontal="$md"
      paddingVertical="$sm"
      borderRadius="$input"
      backgroundColor="$warningMuted"
    >
      <Icon icon={PiggyBank} color="$warning" size={20} />
      <Text variant="caption" color="$text" flex={1} maxFontSizeMultiplier={1.2}>
        {warning}
      </Text>
    </Row>
  );
}
