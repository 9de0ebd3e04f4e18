import { notificationAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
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
import { getFullName } from '../../../domain/getFullName';
import { doesVisitMatchRequest } from '../../../domain/visits/booking';
import { getPatientTextOptions, isVisitScheduled } from '../../../domain/visits/visits';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { useSlotFormatter } from '../../../hooks/visits/useSlotFormatter';

const CONTINUE_DELAY_MS = 2000;

function BookingConfirmation({ visit, request, onContinue }) {
  const { t } = useTranslation();
  const formatSlot = useSlotFormatter();
  const matchesRequest = doesVisitMatchRequest(visit, request);
  const isPending = visit.pendingRequest === 'booking';
  const state = isPending ? 'pending' : visit.mode;
  const continuesAutomatically = visit.mode === 'now' && matchesRequest;
  const handleTimeout = useEffectEvent(onContinue);

  useEffect(() => {
    if (!isPending) notificationAsync();
  }, [isPending]);

  // The doctor may join at any moment, so the waiting room opens without another press.
  useEffect(() => {
    if (!continuesAutomatically) return undefined;
    const timeoutId = setTimeout(() => handleTimeout(), CONTINUE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [continuesAutomatically]);

  return (
    <BottomSheet isOpen title={t('visits.confirmation.title')} onClose={onContinue}>
      <Illustration
        icon={isPending ? Hourglass : Check}
        tone={isPending ? 'warning' : 'brand'}
        size={150}
      />
      <Text variant="heading" textAlign="center">
        {state === 'scheduled'
          ? formatSlot(visit.slotAt)
          : t(`visits.confirmation.heading.${state}`)}
      </Text>
      <Text color="$textMuted" textAlign="center" marginBottom="$sm">
        {t(`visits.confirmation.message.${state}`)}
      </Text>
      {!matchesRequest && (
        <Notice tone="warning" icon={Info} message={t('visits.confirmation.earlierRequest')} />
      )}
      <Button label={t(`visits.confirmation.continue.${state}`)} onPress={onContinue} />
    </BottomSheet>
  );
}

/** The last step of a booking: the consent to share data, which sends the request. */
export function BookingConsent({ booking, onSlotUnavailable }) {
  const { t } = useTranslation();
  const formatSlot = useSlotFormatter();
  const notificationPermission = useNotificationPermission();
  const { formatDate } = useFormatters();
  const { consentRequest, mutation, bookedVisit, patient, competingVisit } = booking;
  const { mode, slotAt } = consentRequest;
  const textOptions = getPatientTextOptions(patient);
  const returnAction = {
    label: t('visits.time.returnToVisit'),
    onPress: () => booking.openVisit(competingVisit.id),
  };

  function openBookedVisit() {
    if (isVisitScheduled(bookedVisit)) notificationPermission.request.mutate();
    booking.openVisit(bookedVisit.id);
  }

  if (bookedVisit) {
    return (
      <BookingConfirmation
        visit={bookedVisit}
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
        {patient && (
          <DetailRow
            label={t('visits.consent.childLabel')}
            value={t('visits.consent.child', {
              name: getFullName(patient),
              date: formatDate(patient.birthDate),
            })}
          />
        )}
        <DetailRow
          label={t('visits.videoVisit')}
          value={slotAt ? formatSlot(slotAt) : t('visits.consent.now')}
        />
        <DetailRow
          label={t('visits.consent.recipientLabel', textOptions)}
          value={t('visits.consent.recipient')}
        />
        <DetailRow
          label={t('visits.consent.sharedLabel')}
          value={t('visits.consent.shared', textOptions)}
        />
        <DetailRow
          label={t('visits.consent.privateLabel')}
          value={t('visits.consent.private', textOptions)}
        />
      </CardList>
      <Text variant="caption">{t('visits.consent.declaration', textOptions)}</Text>
      <ErrorNotice error={mutation.error} actions={competingVisit ? [returnAction] : []} />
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
