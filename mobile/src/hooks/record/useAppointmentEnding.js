import { useTranslation } from 'react-i18next';

import { describeAlternatives } from '../../domain/record/alternatives';
import { getAppointmentSubject } from '../../domain/record/appointments';
import { buildChangeSave } from '../../domain/record/saves';
import { toLocalDate } from '../../utils/dates';
import { useConfirmation } from '../useConfirmation';
import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';
import { useShowError } from '../useShowError';

/** Returns a function that offers to switch off the `reminder` of a recorded vaccination or check-up. */
export function useAppointmentEnding() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { record } = useServices();
  const requestConfirmation = useConfirmation();
  const showError = useShowError();
  const describeTime = ({ date, time }) => formatDateTime(toLocalDate(date, time));

  return async function offerToEndAppointment(reminder) {
    const isConfirmed = await requestConfirmation({
      title: t('record.appointment.endQuestion'),
      message: t('record.appointment.endMessage', {
        subject: describeAlternatives(reminder, getAppointmentSubject, t),
        time: describeAlternatives(reminder, describeTime, t),
      }),
      confirmLabel: t('record.appointment.end'),
      cancelLabel: t('record.appointment.keep'),
      variant: 'primary',
    });
    if (isConfirmed)
      await record.saveEntry(buildChangeSave(reminder, { isActive: false })).catch(showError);
  };
}
