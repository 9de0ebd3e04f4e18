export function createNotifications() {
  return {};
}
