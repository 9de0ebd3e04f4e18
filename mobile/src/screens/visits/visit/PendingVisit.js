import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { CancelVisitButton } from './CancelVisitButton';
import { SymptomsRow } from './SymptomsRow';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { Illustration } from '../../../components/Illustration';
import { ListRow } from '../../../components/ListRow';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { usePatientLabel } from '../../../hooks/visits/usePatientLabel';
import { useSlotFormatter } from '../../../hooks/visits/useSlotFormatter';
import { EmergencyNumbers } from '../EmergencyNumbers';

/** A booking or cancellation that the server has stored and the partner has yet to answer. */
export function PendingVisit({ visit, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const formatSlot = useSlotFormatter();
  const getPatientLabel = usePatientLabel();
  const isBooking = visit.pendingRequest === 'booking';
  const keyPrefix = `visits.pending.${visit.pendingRequest}`;
  useAnnouncement(t(`${keyPrefix}.label`));

  return (
    <Screen
      header={<ScreenHeader navigationType="minimize" title={t('visits.title')} />}
      footer={
        isBooking ? (
          <CancelVisitButton visit={visit} />
        ) : (
          <Button label={t('common.done')} onPress={navigation.goBack} />
        )
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <Illustration icon={Hourglass} tone="warning" size={isCompact ? 130 : 196} />
      <Headline
        isCentered
        overline={getPatientLabel(visit.patient)}
        title={t(`${keyPrefix}.title`)}
        accent={t(`${keyPrefix}.accent`)}
        subtitle={t(`${keyPrefix}.message`)}
      />
      <CardList>
        <ListRow
          icon={Clock}
          tone="info"
          title={t('visits.videoVisit')}
          subtitle={visit.slotAt ? formatSlot(visit.slotAt) : t('visits.consent.now')}
        />
        <SymptomsRow visit={visit} />
      </CardList>
      {isBooking && <EmergencyNumbers />}
    </Screen>
  );
}
