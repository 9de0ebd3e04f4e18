// Empty params reset a list that is already open to today.
const openReminders = ({ navigation }) => navigation.navigate('Reminders', {});

/** @type {import('../../navigation/useNotificationRouting').NotificationTapHandlers} */
export const REMINDER_TAP_HANDLERS = {
  dose: openReminders,
  appointment: openReminders,
  checkup: ({ navigation }) => navigation.popTo('Tabs', { screen: 'Record' }),
  continuation: openReminders,
};
