import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { REMINDER_TYPES } from '../../components/reminders/reminderTypes';

export function NewReminderSheet({ isOpen, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = ['medication', 'vaccination'].map((type) => {
    const { icon, tone, routeName } = REMINDER_TYPES[type];
    return {
      icon,
      tone,
      title: t(`reminders.new.${type}.title`),
      subtitle: t(`reminders.new.${type}.subtitle`),
      onPress: () => navigation.navigate(routeName),
    };
  });
  return (
    <ActionSheet isOpen={isOpen} title={t('reminders.add')} actions={actions} onClose={onClose} />
  );
}
