export function SyncSettingsRow() {
  return null;
}
