import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { AgendaCard } from './AgendaCard';
import { DeliveryNotice } from './DeliveryNotice';
import { PendingAgenda } from './PendingAgenda';
import { truncateAgenda } from '../../domain/reminders/agenda';
import { useRecordStatus } from '../../hooks/record/useRecord';
import { useAgenda, useReminders } from '../../hooks/reminders/useReminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useToday';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { DoseSyncNotice } from '../sync/DoseSyncNotice';

const MAX_ROW_COUNT = 5;

function TodayAgenda({ onOpenAll }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const items = useAgenda(useToday());
  const hasActiveReminder = useReminders().some(({ value }) => value.isActive);
  const visibleItems = truncateAgenda(items, MAX_ROW_COUNT, now);
  const omittedCount = items.length - visibleItems.length;
  return (
    <>
      {hasActiveReminder && <DeliveryNotice />}
      {items.some(({ type }) => type === 'dose') && <DoseSyncNotice />}
      <AgendaCard items={visibleItems}>
        {items.length === 0 && (
          <ListRow
            icon={Bell}
            title={t('reminders.home.nothingDue')}
            subtitle={hasActiveReminder ? null : t('reminders.home.suggestion')}
            onPress={onOpenAll}
          />
        )}
        {omittedCount > 0 && (
          <ListRow title={t('reminders.home.more', { count: omittedCount })} onPress={onOpenAll} />
        )}
      </AgendaCard>
    </>
  );
}

export function DueTodaySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isScheduleLoaded } = useRecordStatus();
  const openReminders = () => navigation.navigate('Reminders');
  return (
    <Section
      title={t('reminders.home.title')}
      accessory={<Button variant="link" label={t('reminders.all')} onPress={openReminders} />}
    >
      {isScheduleLoaded ? <TodayAgenda onOpenAll={openReminders} /> : <PendingAgenda />}
    </Section>
  );
}
