export function createSyncServices() {
  return {};
}
