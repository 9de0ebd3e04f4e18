import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DateColumn } from '../../components/DateColumn';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

export function StatementRow({ statement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const isCompact = useIsCompactLayout();
  const { id, title, issuedAt, read, reimbursedCents } = statement;
  return (
    <ListRow
      isClamped
      leading={<DateColumn date={issuedAt} />}
      title={title}
      titleProps={{ fontFamily: read ? '$body' : '$bodyBold' }}
      subtitle={
        reimbursedCents === null
          ? t('mailbox.issuedOn', { date: formatDate(issuedAt) })
          : t('mailbox.reimbursedAmount', { amount: formatMoney(reimbursedCents) })
      }
      badge={!read && <StatusChip tone="accent" label={t('mailbox.new')} />}
      // Beside a badge or on a narrow phone, the chevron would break a long German word.
      trailing={read && !isCompact ? undefined : null}
      onPress={() => navigation.navigate('Statement', { id })}
    />
  );
}
