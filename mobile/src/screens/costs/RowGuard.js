import { PendingScreen } from '../../components/PendingScreen';
import { useCompleteRows } from '../../hooks/costs/useCompleteRows';
import { AppError } from '../../utils/AppError';

/** Renders `children(row)`, unless the row or paper row `id` has gone or no longer passes `isEditable`. */
export function RowGuard({ id, isEditable = () => true, children }) {
  const { rowsById, paperRows, isLoaded, query } = useCompleteRows();
  if (!isLoaded) return <PendingScreen query={query} />;
  const row = rowsById.get(id) ?? paperRows.find((paperRow) => paperRow.id === id);
  if (row && isEditable(row)) return children(row);
  const error = new AppError('not_found', `The row id=${id} is missing or not editable`);
  return <PendingScreen query={{ ...query, isError: true, error }} />;
}
