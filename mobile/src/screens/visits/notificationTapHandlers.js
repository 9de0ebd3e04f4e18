function openVisit({ navigation, data, isSignedIn }) {
  if (isSignedIn) navigation.navigate('Visit', { id: data.visitId });
}

/** @type {import('../../navigation/useNotificationRouting').NotificationTapHandlers} */
export const VISIT_TAP_HANDLERS = { visitSoon: openVisit, visitStart: openVisit };
