/** @type {import('../../navigation/useNotificationRouting').NotificationTapHandlers} */
export const SUBMISSION_TAP_HANDLERS = {
  unsentSubmission: ({ navigation, isSignedIn }) =>
    navigation.popTo('Tabs', { screen: isSignedIn ? 'Submissions' : 'Home' }),
};
