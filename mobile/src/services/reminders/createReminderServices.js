import { createReminderService } from './createReminderService';
import { createNotificationScheduler } from '../notifications/createNotificationScheduler';
import { createNotificationTaps } from '../notifications/createNotificationTaps';

export function createReminderServices(dependencies) {
  return {
    reminders: createReminderService(dependencies),
    notificationScheduler: createNotificationScheduler(dependencies),
    notificationTaps: createNotificationTaps(dependencies),
  };
}
