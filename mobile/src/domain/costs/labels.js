import { findGap } from './costs';
import { joinLabels } from '../../utils/joinLabels';
import { getRowName } from '../submissions/labels';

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
