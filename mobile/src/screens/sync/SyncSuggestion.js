export function SyncSuggestion() {
  return null;
}
