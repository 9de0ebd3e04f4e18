export function DoseSyncNotice() {
  return null;
}
