import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { listLiveEventHandlers } from './liveEventHandlers';
import { showToast } from '../hooks/toasts';
import { useServices } from '../hooks/useServices';

function isShownOnScreen(navigation, toast, id) {
  const { name, params } = navigation.getState().routes.at(-1);
  return params?.id === id || name === toast.suppressedOnRouteName;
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
  const services = useServices();
  const { liveUpdates } = services;

  const announceEvent = useEffectEvent(async ({ type, id }) => {
    const toast = listLiveEventHandlers(type).find((handler) => handler.toast)?.toast;
    if (!toast || isShownOnScreen(navigation, toast, id)) return;
    const context = await toast.fetchTextContext?.(services, id);
    showToast({
      type: 'info',
      title: t(`mailbox.events.${type}.title`, { context }),
      message: t(`mailbox.events.${type}.message`, { context }),
      onPress: () => openItem(navigation, toast.routeName, id),
    });
  });

  useEffect(() => liveUpdates.subscribe((event) => announceEvent(event)), [liveUpdates]);
}
