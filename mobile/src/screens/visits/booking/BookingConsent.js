import { useTranslation } from 'react-i18next';

import { BookingConfirmation } from './BookingConfirmation';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { DetailRow } from '../../../components/DetailRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Text } from '../../../components/Text';
import { useNotificationPermission } from '../../../hooks/useNotificationPermission';
import { isVisitScheduled } from '../../../utils/visits';
import { useSlotFormatter } from '../useSlotFormatter';

/** The last step of a booking: who receives which data, and the binding button. */
export function BookingConsent({ booking, onSlotTaken }) {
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
        onPress={() => booking.sendRequest({ onSlotTaken })}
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
