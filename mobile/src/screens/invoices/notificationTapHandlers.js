/** @type {import('../../navigation/useNotificationRouting').NotificationTapHandlers} */
export const INVOICE_TAP_HANDLERS = {
  paymentDue: ({ navigation }) => navigation.popTo('Tabs', { screen: 'Home' }),
};
