import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '../../components/ActionSheet';
import { Notice } from '../../components/Notice';
import { useFormatters } from '../../hooks/useFormatters';

/** Asks for the person and the treatment date of the paper `rows`. */
function PaperClaimsNotice({ rows }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rows.length === 0) return null;

  const actions = rows.map(({ id, item }) => ({
    title: t('mailbox.item.invoiced', { invoiced: formatMoney(item.invoicedCents) }),
    subtitle: t('mailbox.postal.issuedOn', { date: formatDate(item.issuedAt) }),
    onPress: () => navigation.navigate('PaperClaim', { id }),
  }));
  const chooseClaim = () => (rows.length > 1 ? setIsSheetOpen(true) : actions[0].onPress());

  return (
    <>
      <Notice
        tone="warning"
        icon={Mail}
        message={t('costs.paperClaim.notice', { count: rows.length })}
        actions={[{ label: t('costs.shares.actions.details'), onPress: chooseClaim }]}
      />
      <ActionSheet
        isOpen={isSheetOpen}
        title={t('mailbox.postal.question')}
        actions={actions}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function IncompleteInvoicesNotice({ comparison }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { refundState, unknownCount, unassignedKeptCount, year } = comparison;
  const sentences = [
    refundState === 'intact' &&
      unknownCount > 0 &&
      t('costs.sendOrKeep.unknown', { count: unknownCount, year }),
    unassignedKeptCount > 0 && t('costs.sendOrKeep.unassigned', { count: unassignedKeptCount }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  const action = {
    label: t('costs.gaps.show'),
    onPress: () => navigation.navigate('CostInvoices', { filter: 'incomplete', year }),
  };
  return <Notice tone="warning" icon={Info} message={sentences.join(' ')} actions={[action]} />;
}

/** Names the invoices that a result of `compareSendAndKeep` cannot count for certain. */
export function ComparisonNotices({ comparison }) {
  return (
    <>
      <IncompleteInvoicesNotice comparison={comparison} />
      <PaperClaimsNotice rows={comparison.unassignedPaperRows} />
    </>
  );
}
