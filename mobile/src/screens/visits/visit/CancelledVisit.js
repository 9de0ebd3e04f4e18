import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyView } from '../../../components/EmptyView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { getPatientTextOptions, getVisitTime } from '../../../domain/visits/visits';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePatientLabel } from '../../../hooks/visits/usePatientLabel';
import { joinLabels } from '../../../utils/joinLabels';
import { EmergencyNumbers } from '../EmergencyNumbers';
import { useBookingAction } from '../useBookingAction';

export function CancelledVisit({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const getPatientLabel = usePatientLabel();
  const { patient, symptoms } = visit;
  // Release 1.0.0 stored no reason, and the text for `patient` names nobody.
  const reason = visit.cancellationReason ?? 'patient';
  const isUnexpected = reason !== 'patient';
  const bookingAction = useBookingAction(t('visits.cancelled.bookAgain'), {
    patientId: patient?.id ?? null,
    symptoms: isUnexpected ? symptoms : undefined,
  });
  const title = t(`visits.cancelled.${reason}.title`);
  useAnnouncement(title);

  return (
    <Screen
      header={<ScreenHeader navigationType="close" title={t('visits.title')} />}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <EmptyView
        icon={CalendarX}
        tone={isUnexpected ? 'warning' : 'neutral'}
        title={title}
        message={t(`visits.cancelled.${reason}.message`, getPatientTextOptions(patient))}
      >
        <Text variant="captionStrong" textAlign="center">
          {joinLabels(getPatientLabel(patient), formatDateTime(getVisitTime(visit)))}
        </Text>
        {bookingAction && reason !== 'patientOfAge' && (
          <Button variant="outline" {...bookingAction} />
        )}
      </EmptyView>
      {isUnexpected && <EmergencyNumbers />}
    </Screen>
  );
}
