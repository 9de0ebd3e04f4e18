import { getProvider } from '../submissions/labels';

export const getRowName = (row, t) => getProvider(row) ?? t(`submissions.types.${row.type}`);

export const getItemName = ({ row }, t) =>
  row ? getRowName(row, t) : t('costs.overview.unlinked');
