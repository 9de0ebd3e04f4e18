import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { AgendaCard } from './AgendaCard';
import { AsNeededDoseButton } from './AsNeededDoseButton';
import { DeliveryNotice } from './DeliveryNotice';
import { PendingAgenda } from './PendingAgenda';
import { listUnsupportedSchedules } from '../../domain/record/schedules';
import { countDoses, truncateAgenda } from '../../domain/reminders/agenda';
import { hasNotifications } from '../../domain/reminders/listReminders';
import { useAllEntries } from '../../hooks/record/useRecord';
import { useAgenda } from '../../hooks/reminders/useAgenda';
import { useAsNeededMedicines } from '../../hooks/reminders/useCareLog';
import { useReminders } from '../../hooks/reminders/useReminders';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useToday } from '../../hooks/useToday';
import { joinLabels } from '../../utils/joinLabels';
import { Button } from '../Button';
import { Row } from '../layout';
import { ListRow } from '../ListRow';
import { Section } from '../Section';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { UpdateNotice } from '../UpdateNotice';

const MAX_ROW_COUNT = 3;

function TodayAgenda({ items, maxRowCount, onOpenAll }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const today = useToday();
  const reminders = useReminders();
  const hasUnsupportedSchedule = listUnsupportedSchedules(useAllEntries()).length > 0;
  const { visibleItems, omittedCount } = truncateAgenda(items, maxRowCount, now);
  const hasAsNeededMedicine = useAsNeededMedicines().length > 0;
  const { takenCount } = countDoses(items, today);
  const summary = joinLabels(
    takenCount > 0 && t('reminders.home.taken', { count: takenCount }),
    omittedCount > 0 && t('reminders.home.more', { count: omittedCount }),
  );
  return (
    <>
      {reminders.some((entry) => hasNotifications(entry, today)) && <DeliveryNotice />}
      {hasUnsupportedSchedule && <UpdateNotice message={t('reminders.unsupportedSchedule')} />}
      <AgendaCard
        date={today}
        items={visibleItems}
        shouldSync={items.some(({ type }) => type === 'dose')}
      >
        {visibleItems.length === 0 && (
          <ListRow
            icon={items.length > 0 ? Check : Bell}
            title={t(`reminders.home.${items.length > 0 ? 'nothingLeft' : 'nothingDue'}`)}
            subtitle={
              reminders.length > 0 || items.length > 0 ? null : t('reminders.home.suggestion')
            }
            onPress={onOpenAll}
          />
        )}
        {(summary !== '' || hasAsNeededMedicine) && (
          <Row
            minHeight="$target"
            justifyContent={summary ? 'space-between' : 'flex-end'}
            flexWrap="wrap"
            columnGap="$md"
          >
            {summary !== '' && (
              <Touchable style={{ flexShrink: 1 }} onPress={onOpenAll}>
                <Row minHeight="$target">
                  <Text variant={omittedCount > 0 ? 'captionStrong' : 'caption'} flexShrink={1}>
                    {summary}
                  </Text>
                </Row>
              </Touchable>
            )}
            {hasAsNeededMedicine && <AsNeededDoseButton />}
          </Row>
        )}
      </AgendaCard>
    </>
  );
}

export function DueTodaySection({ maxRowCount = MAX_ROW_COUNT }) {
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
        <TodayAgenda items={items} maxRowCount={maxRowCount} onOpenAll={openReminders} />
      ) : (
        <PendingAgenda error={error} retryLoad={retryLoad} />
      )}
    </Section>
  );
}
