import { useStatementSummary } from './useStatements';

export function useUnreadStatementCount() {
  return useStatementSummary().data?.unreadCount ?? 0;
}
