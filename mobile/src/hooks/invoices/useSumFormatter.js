import { useTranslation } from 'react-i18next';

import { useFormatters } from '../useFormatters';

/** Formats `{ cents, isPartial }`, where a partial sum lacks an amount. Returns null if it lacks all. */
export function useSumFormatter() {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  return function formatSum({ cents, isPartial }) {
    if (!isPartial) return formatMoney(cents);
    return cents > 0 ? t('submissions.totals.atLeast', { amount: formatMoney(cents) }) : null;
  };
}
