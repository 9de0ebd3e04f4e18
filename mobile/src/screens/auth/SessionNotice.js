export function SessionNotice() {
  return null;
}
