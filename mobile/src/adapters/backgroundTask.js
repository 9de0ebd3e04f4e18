import BackgroundService from 'react-native-background-actions';

import colors from '../constants/colors.json';

/**
 * Keeps JavaScript, its timers and the network running after the app leaves the foreground: with a
 * background task assertion on iOS, and with a short foreground service on Android.
 */
export const backgroundTask = {
  /**
   * Resolves once the task is requested. The task ends when the promise `completion` resolves.
   * Android shows `title` and `message` in the service's notification.
   */
  start: (completion, { title, message }) =>
    // Android terminates an app that stops the service before it has started, so only the task
    // itself ends it.
    BackgroundService.start(() => completion, {
      taskName: 'sync',
      taskTitle: title,
      taskDesc: message,
      taskIcon: { name: 'notification_icon', type: 'drawable' },
      color: colors.light.brand,
      foregroundServiceType: ['shortService'],
    }),
};
