import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../hooks/toasts';
import { useServices } from '../hooks/useServices';

// The other events echo the user's own action or repeat too often to announce.
const ROUTE_NAMES = {
  statementPosted: 'Statement',
  submissionUpdated: 'SubmissionDetail',
  doctorReady: 'Visit',
  visitEnded: 'Visit',
  prescriptionIssued: 'Prescription',
  prescriptionUpdated: 'Prescription',
};

function isShownOnScreen(navigation, { type, id }) {
  const { name, params } = navigation.getState().routes.at(-1);
  // A visit's summary lists its prescriptions.
  return params?.id === id || (name === 'Visit' && type === 'prescriptionIssued');
}

function openItem(navigation, routeName, id) {
  const { routes } = navigation.getState();
  // An existing screen is reused, since a second one for the same visit would join its call twice.
  if (routes.some(({ params }) => params?.id === id))
    navigation.navigate(routeName, { id }, { pop: true });
  else navigation.push(routeName, { id });
}

/** Announces the server's events in a toast that opens the changed item. */
export function useLiveUpdateToasts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { liveUpdates, submissionApi } = useServices();

  const announceEvent = useEffectEvent(async ({ type, id }) => {
    const routeName = ROUTE_NAMES[type];
    if (!routeName || isShownOnScreen(navigation, { type, id })) return;
    // An event carries no status. If this request fails, the title says only that it changed.
    const submission =
      type === 'submissionUpdated' ? await submissionApi.getSubmission(id).catch(() => null) : null;
    showToast({
      type: 'info',
      title: t(`mailbox.events.${type}.title`, { context: submission?.status }),
      message: t(`mailbox.events.${type}.message`, { context: submission?.status }),
      onPress: () => openItem(navigation, routeName, id),
    });
  });

  useEffect(() => liveUpdates.subscribe((event) => announceEvent(event)), [liveUpdates]);
}
