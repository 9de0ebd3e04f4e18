import { notificationAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Illustration } from '../../../components/Illustration';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { isVisitAsRequested } from '../../../utils/visitBooking';
import { useSlotFormatter } from '../useSlotFormatter';

const CONTINUE_DELAY_MS = 2000;

export function BookingConfirmation({ visit, request, onContinue }) {
  const { t } = useTranslation();
  const formatSlot = useSlotFormatter();
  const isAsRequested = isVisitAsRequested(visit, request);
  const isAutomatic = visit.mode === 'now' && isAsRequested;
  const handleTimeout = useEffectEvent(onContinue);

  useEffect(() => {
    notificationAsync();
  }, []);

  // The doctor may join at any moment, so the waiting room opens without another press.
  useEffect(() => {
    if (!isAutomatic) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(), CONTINUE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isAutomatic]);

  return (
    <BottomSheet isOpen title={t('visits.confirmation.title')} onClose={onContinue}>
      <Illustration icon={Check} size={150} />
      <Text variant="heading" textAlign="center">
        {visit.slotAt ? formatSlot(visit.slotAt) : t('visits.confirmation.inQueue')}
      </Text>
      <Text color="$textMuted" textAlign="center" marginBottom="$sm">
        {t(`visits.confirmation.message.${visit.mode}`)}
      </Text>
      {!isAsRequested && (
        <Notice tone="warning" icon={Info} message={t('visits.confirmation.earlierRequest')} />
      )}
      <Button label={t(`visits.confirmation.continue.${visit.mode}`)} onPress={onContinue} />
    </BottomSheet>
  );
}
