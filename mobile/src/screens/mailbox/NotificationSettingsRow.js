export function NotificationSettingsRow() {
  return null;
}
