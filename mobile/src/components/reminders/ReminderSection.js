import BellPlus from 'lucide-react-native/icons/bell-plus';
import { useTranslation } from 'react-i18next';

import { DeliveryNotice } from './DeliveryNotice';
import { ReminderRow } from './ReminderRow';
import { CardList } from '../Card';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

/** The reminders of one record entry. `suggestion` is shown while `reminders` is empty. */
export function ReminderSection({ reminders, suggestion, onAdd }) {
  const { t } = useTranslation();
  return (
    <Section title={t('reminders.title')}>
      {reminders.some(({ value }) => value.isActive) && <DeliveryNotice />}
      <CardList>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        <ListRow
          icon={BellPlus}
          title={t('reminders.add')}
          subtitle={reminders.length === 0 ? suggestion : null}
          onPress={onAdd}
        />
      </CardList>
    </Section>
  );
}
