import { createNotificationScheduler } from './createNotificationScheduler';
import { createNotificationTaps } from './createNotificationTaps';
import { createReminderService } from './createReminderService';

export function createReminderServices(dependencies) {
  return {
    reminders: createReminderService(dependencies),
    notificationScheduler: createNotificationScheduler(dependencies),
    notificationTaps: createNotificationTaps(dependencies),
  };
}
