import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { AppError } from '../../utils/AppError';

async function dialNumber(phoneNumber) {
  try {
    await openURL(`tel:${phoneNumber}`);
  } catch (cause) {
    throw new AppError('dialer_unavailable', `No app opens tel:${phoneNumber}`, {
      values: { phoneNumber },
      cause,
    });
  }
}

function PhoneLink({ phoneNumber, labelKey, color }) {
  const { t } = useTranslation();
  const dial = useAction(dialNumber);
  return (
    <Touchable role="link" onPress={() => dial.mutate(phoneNumber)}>
      <Row gap={10} minHeight="$target">
        <Icon icon={Phone} color={color} size={18} />
        <Text variant="captionStrong" color={color} flex={1}>
          {t(labelKey, { phoneNumber })}
        </Text>
      </Row>
    </Touchable>
  );
}

export function EmergencyNumbers() {
  return (
    <Column>
      <PhoneLink phoneNumber="112" labelKey="visits.emergency.ambulance" color="$danger" />
      <PhoneLink phoneNumber="116117" labelKey="visits.emergency.onCall" color="$text" />
    </Column>
  );
}
