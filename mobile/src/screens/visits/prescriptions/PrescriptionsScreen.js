import Pill from 'lucide-react-native/icons/pill';
import { useTranslation } from 'react-i18next';

import { PrescriptionRow } from './PrescriptionRow';
import { EmptyView } from '../../../components/EmptyView';
import { usePrescriptions } from '../../../hooks/visits/usePrescriptions';
import { QueryListScreen } from '../QueryListScreen';
import { useBookingAction } from '../useBookingAction';

export function PrescriptionsScreen() {
  const { t } = useTranslation();
  const query = usePrescriptions();
  const bookingAction = useBookingAction(t('visits.seeDoctor'));
  return (
    <QueryListScreen
      title={t('visits.prescriptions.title')}
      query={query}
      renderRow={(prescription) => <PrescriptionRow prescription={prescription} namesPatient />}
      emptyView={
        <EmptyView
          icon={Pill}
          tone="accent"
          title={t('visits.prescriptions.emptyTitle')}
          message={t('visits.prescriptions.emptyMessage')}
          action={bookingAction}
        />
      }
    />
  );
}
