import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';

import { AgendaCard } from './AgendaCard';
import { DeliveryNotice } from './DeliveryNotice';
import { PendingAgenda } from './PendingAgenda';
import { truncateAgenda } from '../../domain/reminders/agenda';
import { useAgenda } from '../../hooks/reminders/useAgenda';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useToday';
import { Button } from '../Button';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const MAX_ROW_COUNT = 5;

function TodayAgenda({ items, onOpenAll }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const hasActiveReminder = useReminders().some(({ value }) => value.isActive);
  const visibleItems = truncateAgenda(items, MAX_ROW_COUNT, now);
  const omittedCount = items.length - visibleItems.length;
  return (
    <>
      {hasActiveReminder && <DeliveryNotice />}
      <AgendaCard items={visibleItems} shouldSync={items.some(({ type }) => type === 'dose')}>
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
  const { items, error, retryLoad } = useAgenda(useToday());
  const openReminders = () => navigation.navigate('Reminders');
  return (
    <Section
      title={t('reminders.home.title')}
      accessory={<Button variant="link" label={t('reminders.all')} onPress={openReminders} />}
    >
      {items ? (
        <TodayAgenda items={items} onOpenAll={openReminders} />
      ) : (
        <PendingAgenda error={error} retryLoad={retryLoad} />
      )}
    </Section>
  );
}
