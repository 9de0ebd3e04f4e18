import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { isVisitScheduled } from '../../../domain/visits/visits';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useCancelVisit } from '../../../hooks/visits/useVisits';

function getMessageKey(visit) {
  if (visit.pendingRequest) return 'visits.cancel.pendingMessage';
  return isVisitScheduled(visit) ? 'visits.cancel.slotMessage' : 'visits.cancel.queueMessage';
}

export function CancelVisitButton({ visit }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const cancellation = useCancelVisit();

  async function confirmCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('visits.cancel.title'),
      message: t(getMessageKey(visit)),
      confirmLabel: t('visits.cancel.confirm'),
      cancelLabel: t('visits.cancel.keep'),
    });
    if (isConfirmed) cancellation.mutate(visit.id);
  }

  return (
    <Button
      variant="danger"
      label={t('visits.cancel.action')}
      isBusy={cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}
