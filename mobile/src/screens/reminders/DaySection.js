import { useTranslation } from 'react-i18next';

import { AgendaCard } from './AgendaCard';
import { PendingAgenda } from './PendingAgenda';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useRecordStatus } from '../../hooks/useRecord';
import { useAgenda } from '../../hooks/useReminders';
import { LOG_DAY_COUNT } from '../../utils/reminders/agenda';

function DoseProgress({ items }) {
  const { t } = useTranslation();
  const doseCount = items.filter(({ type }) => type === 'dose').length;
  const takenCount = items.filter(({ status }) => status === 'taken').length;
  if (doseCount === 0) return null;
  return <Text variant="caption">{t('reminders.agenda.progress', { takenCount, doseCount })}</Text>;
}

/** Today's doses, the log of an earlier day, or the preview of a later one. */
export function DaySection({ date, today }) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const { isLoaded } = useRecordStatus();
  const items = useAgenda(date);
  const title = date === today ? t('reminders.agenda.today') : formatShortDate(date);

  if (date < today && !isLoaded) {
    return (
      <Section title={title}>
        <PendingAgenda />
      </Section>
    );
  }
  return (
    <Section title={title} accessory={date <= today && <DoseProgress items={items} />}>
      <AgendaCard items={items}>
        {items.length === 0 && (
          <Text color="$textMuted" paddingVertical="$screen">
            {t(date < today ? 'reminders.agenda.emptyLog' : 'reminders.agenda.empty')}
          </Text>
        )}
      </AgendaCard>
      {date < today && (
        <Text variant="caption">{t('reminders.agenda.logRange', { dayCount: LOG_DAY_COUNT })}</Text>
      )}
    </Section>
  );
}
