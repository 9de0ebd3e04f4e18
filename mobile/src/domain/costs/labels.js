import { findGap } from './costs';
import { joinLabels } from '../../utils/joinLabels';
import { getProvider } from '../submissions/labels';

export const getRowName = (row, t) => getProvider(row) ?? t(`submissions.types.${row.type}`);

export const getItemName = ({ row }, t) =>
  row ? getRowName(row, t) : t('costs.overview.unlinked');

/** Says why the figures of `item` may still change. */
export function buildRemark(item, { t, rateTable }) {
  const gap = findGap(item, rateTable);
  return joinLabels(
    item.figures?.keptCents > 0 && t('costs.overview.kept'),
    gap && t(`costs.gaps.labels.${gap}`),
  );
}
