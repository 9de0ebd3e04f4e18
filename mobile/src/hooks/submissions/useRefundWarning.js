import { useTranslation } from 'react-i18next';

import { useSubmissionRowStore } from './useSubmissionRows';
import { listRefundRisks } from '../../domain/invoices/sendOrKeep';
import { useRateTable } from '../invoices/useRateTable';
import { useShortNames } from '../record/useShortNames';
import { useFormatters } from '../useFormatters';
import { useToday } from '../useToday';

/**
 * Returns a function from the values of invoices about to be sent to a text about the premium
 * refunds that this can cost. The text is empty if there is none.
 */
export function useRefundWarning() {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatters();
  const { countedRows: rows, paperRows } = useSubmissionRowStore((state) => state);
  const rateTable = useRateTable();
  const names = useShortNames();
  const today = useToday();

  function describeRisk({ personId, givenName, year, keepCents, isPersonKnown, returnCents }) {
    const values = {
      name: givenName ?? names.get(personId),
      year,
      amount: formatShortMoney(keepCents),
    };
    const warning = t(`costs.refundNote.${isPersonKnown ? 'known' : 'possible'}`, values);
    if (returnCents === null) return warning;
    const returnKey = returnCents > 0 ? 'returns' : 'returnsNothing';
    const amount = formatShortMoney(returnCents);
    return `${warning} ${t(`costs.refundNote.${returnKey}`, { amount })}`;
  }

  return function describeRefundRisks(invoices) {
    const risks = listRefundRisks(invoices, { rows, paperRows, rateTable, today });
    const knownRisks = risks.filter(({ isPersonKnown }) => isPersonKnown);
    const hasSeveralCandidates = risks.length - knownRisks.length > 1;
    const sentences = hasSeveralCandidates
      ? [...knownRisks.map(describeRisk), t('costs.refundNote.several')]
      : risks.map(describeRisk);
    return sentences.join(' ');
  };
}
