import { openURL } from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMutationWithErrorToast } from '../../hooks/useMutationWithErrorToast';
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

function PhoneLink({ phoneNumber, service, color }) {
  const { t } = useTranslation();
  const dial = useMutationWithErrorToast(dialNumber);
  return (
    <Touchable role="link" style={styles.link} onPress={() => dial.mutate(phoneNumber)}>
      <Row
        gap={10}
        paddingHorizontal="$md"
        paddingVertical="$sm"
        borderRadius="$button"
        borderWidth={1}
        borderColor="$border"
      >
        <Icon icon={Phone} color={color} size={18} />
        <Column flexShrink={1}>
          <Text variant="small">{service}</Text>
          <Text variant="captionStrong" color={color}>
            {t('visits.emergency.call', { phoneNumber })}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

export function EmergencyNumbers() {
  const { t } = useTranslation();
  return (
    <Row flexWrap="wrap" gap="$sm">
      <PhoneLink phoneNumber="112" service={t('visits.emergency.ambulance')} color="$danger" />
      <PhoneLink phoneNumber="116117" service={t('visits.emergency.onCall')} color="$text" />
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, flexShrink: 1, minWidth: '45%' } });
