import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../components/ToastHost';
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

/** Announces the server's events in a toast that opens the changed item. */
export function useLiveUpdateToasts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { liveUpdates } = useServices();

  const announceEvent = useEffectEvent(({ type, id }) => {
    const routeName = ROUTE_NAMES[type];

    function isItemOpen() {
      const { routes, index } = navigation.getState();
      return routes[index].params?.id === id;
    }

    function openItem() {
      if (!isItemOpen()) navigation.push(routeName, { id });
    }

    if (!routeName || isItemOpen()) return;
    showToast({
      type: 'info',
      title: t(`mailbox.events.${type}.title`),
      message: t(`mailbox.events.${type}.message`),
      onPress: openItem,
    });
  });

  useEffect(() => liveUpdates.subscribe((event) => announceEvent(event)), [liveUpdates]);
}
