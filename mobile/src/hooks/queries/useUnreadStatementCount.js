export function useUnreadStatementCount() {
  return 0;
}
