// Empty params reset a list that is already open to today and the whole family.
const openReminders = ({ navigation }) => navigation.navigate('Reminders', {});

/** @type {import('../../navigation/useNotificationRouting').NotificationTapHandlers} */
export const REMINDER_TAP_HANDLERS = {
  dose: openReminders,
  doseFollowUp: openReminders,
  appointment: openReminders,
  checkup: ({ navigation }) => navigation.popTo('Tabs', { screen: 'Record' }),
  stock: ({ navigation }) => navigation.popTo('Tabs', { screen: 'Home' }),
  continuation: openReminders,
};
