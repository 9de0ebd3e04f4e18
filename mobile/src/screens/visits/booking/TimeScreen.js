import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { HistoryLinks } from './HistoryLinks';
import { ModeSelector } from './ModeSelector';
import { ScopeNotice } from './ScopeNotice';
import { SlotPicker } from './SlotPicker';
import { Button } from '../../../components/Button';
import { CardList } from '../../../components/Card';
import { Headline } from '../../../components/Headline';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { OfflineNotice } from '../../../components/OfflineNotice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useOpenVisits } from '../../../hooks/queries/useVisits';
import { useFormatters } from '../../../hooks/useFormatters';
import { isVisitActive } from '../../../utils/visits';

function ContinueButton({ booking, onPress }) {
  const { t } = useTranslation();
  const { formatPattern } = useFormatters();
  const activeVisit = useOpenVisits().data?.find(isVisitActive);
  const { mode, selectedSlot, openVisit } = booking;

  if (mode === 'now' && activeVisit) {
    return (
      <Button label={t('visits.time.returnToVisit')} onPress={() => openVisit(activeVisit.id)} />
    );
  }
  if (mode === 'now') return <Button label={t('common.continue')} onPress={onPress} />;
  if (!selectedSlot) return <Button label={t('common.chooseTime')} isDisabled />;
  const slot = formatPattern(selectedSlot, 'ccc HH:mm');
  return <Button label={t('visits.time.continueWithSlot', { slot })} onPress={onPress} />;
}

export function TimeScreen({ navigation, booking }) {
  const { t } = useTranslation();
  return (
    <Screen
      header={
        <ScreenHeader navigationType="close" title={t('visits.title')} step={1} stepCount={3} />
      }
      footer={
        <>
          <ContinueButton booking={booking} onPress={() => navigation.navigate('VisitSymptoms')} />
          <HistoryLinks />
        </>
      }
    >
      <Headline title={t('visits.time.title')} accent={t('visits.time.titleAccent')} />
      <Notice
        icon={ShieldCheck}
        title={t('visits.time.eligibility')}
        message={t('visits.time.reimbursement')}
      />
      <ModeSelector value={booking.mode} onChange={booking.setMode} />
      {booking.mode === 'scheduled' ? (
        <SlotPicker
          value={booking.selectedSlot}
          error={booking.slotError}
          onChange={booking.selectSlot}
        />
      ) : (
        <>
          <OfflineNotice message={t('visits.time.offline')} />
          <CardList>
            <ListRow
              icon={Clock}
              tone="info"
              title={t('visits.time.nextDoctor')}
              subtitle={t('visits.time.availability')}
            />
          </CardList>
        </>
      )}
      <ScopeNotice />
    </Screen>
  );
}
