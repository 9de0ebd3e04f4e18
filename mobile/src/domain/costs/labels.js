import { findGap } from './costs';
import { joinLabels } from '../../utils/joinLabels';
import { getRowName } from '../submissions/labels';

export const getItemName = ({ row }, t) =>
  row ? getRowName(row, t) : t('costs.overview.unlinked');

export const getMissingAmountKey = ({ isDisputed }) =>
  isDisputed ? 'costs.gaps.labels.dispute' : 'costs.overview.noAmount';

/** Says why the figures of `item` may still change. */
export function buildRemark(item, { t, rateTable }) {
  const gap = findGap(item, rateTable);
  const shares = item.row?.shares;
  const lacksEstimate = shares?.rates === null && shares.insurer.state === 'pending';
  return joinLabels(
    item.figures?.keptCents > 0 && t('costs.overview.kept'),
    gap ? t(`costs.gaps.labels.${gap}`) : lacksEstimate && t('costs.shares.states.pending'),
  );
}
