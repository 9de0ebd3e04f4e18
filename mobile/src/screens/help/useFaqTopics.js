import { useTranslation } from 'react-i18next';

import { listFaqTopics } from '../../domain/help/faq';
import { hasYearlyTerms } from '../../domain/invoices/rates';
import { listTariffs } from '../../domain/record/coverage';
import { useSession } from '../../hooks/useSession';

/** Leaves out the topics for which the contract's tariffs give no use. */
export function useFaqTopics() {
  const { t } = useTranslation();
  const tariffs = listTariffs(useSession().account);
  const isRelevantById = {
    beihilfe: tariffs.some(({ beihilfePercent }) => beihilfePercent > 0),
    sendOrKeep: tariffs.some(hasYearlyTerms),
  };
  return listFaqTopics(t).filter(({ id }) => isRelevantById[id] ?? true);
}
