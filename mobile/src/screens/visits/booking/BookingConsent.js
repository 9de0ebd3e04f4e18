import { notificationAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Illustration } from '../../../components/Illustration';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { doesVisitMatchRequest } from '../../../domain/visits/booking';
import { isVisitScheduled } from '../../../domain/visits/visits';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useSlotFormatter } from '../../../hooks/visits/useSlotFormatter';

const CONTINUE_DELAY_MS = 2000;

function BookingConfirmation({ visit, request, onContinue }) {
  const { t } = useTranslation();
  const formatSlot = useSlotFormatter();
  const matchesRequest = doesVisitMatchRequest(visit, request);
  const continuesAutomatically = visit.mode === 'now' && matchesRequest;
  const handleTimeout = useEffectEvent(onContinue);

  useEffect(() => {
    notificationAsync();
  }, []);

  // The doctor may join at any moment, so the waiting room opens without another press.
  useEffect(() => {
    if (!continuesAutomatically) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(), CONTINUE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [continuesAutomatically]);

  return (
    <BottomSheet isOpen title={t('visits.confirmation.title')} onClose={onContinue}>
      <Illustration icon={Check} size={150} />
      <Text variant="heading" textAlign="center">
        {visit.slotAt ? formatSlot(visit.slotAt) : t('visits.confirmation.inQueue')}
      </Text>
      <Text color="$textMuted" textAlign="center" marginBottom="$sm">
        {t(`visits.confirmation.message.${visit.mode}`)}
      </Text>
      {!matchesRequest && (
        <Notice tone="warning" icon={Info} message={t('visits.confirmation.earlierRequest')} />
      )}
      <Button label={t(`visits.confirmation.continue.${visit.mode}`)} onPress={onContinue} />
    </BottomSheet>
  );
}

/** The last step of a booking: the consent to share data, which sends the request. */
export function BookingConsent({ booking, onSlotUnavailable }) {
  const { t } = useTranslation();
  const formatSlot = useSlotFormatter();
  const notificationPermission = useNotificationPermission();
  const { consentRequest, mutation } = booking;
  const { mode, slotAt } = consentRequest;

  function openBookedVisit() {
    if (isVisitScheduled(mutation.data)) notificationPermission.request.mutate();
    booking.openVisit(mutation.data.id);
  }

  if (mutation.isSuccess) {
    return (
      <BookingConfirmation
        visit={mutation.data}
        request={consentRequest}
        onContinue={openBookedVisit}
      />
    );
  }

  // A request in flight cannot be withdrawn, so the sheet stays to show its outcome.
  function closeSheet() {
    if (!mutation.isPending) booking.declineConsent();
  }

  return (
    <BottomSheet isOpen title={t('visits.consent.title')} onClose={closeSheet}>
      <CardList>
        <DetailRow
          label={t('visits.videoVisit')}
          value={slotAt ? formatSlot(slotAt) : t('visits.consent.now')}
        />
        <DetailRow
          label={t('visits.consent.recipientLabel')}
          value={t('visits.consent.recipient')}
        />
        <DetailRow label={t('visits.consent.sharedLabel')} value={t('visits.consent.shared')} />
        <DetailRow label={t('visits.consent.privateLabel')} value={t('visits.consent.private')} />
      </CardList>
      <Text variant="caption">{t('visits.consent.declaration')}</Text>
      <ErrorNotice error={mutation.error} />
      <Button
        variant="accent"
        label={t(`visits.consent.agree.${mode}`)}
        isBusy={mutation.isPending}
        onPress={() => booking.sendRequest({ onSlotUnavailable })}
      />
      <Button
        variant="link"
        label={t('common.notNow')}
        isDisabled={mutation.isPending}
        onPress={closeSheet}
      />
    </BottomSheet>
  );
}
