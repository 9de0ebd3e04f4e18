import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DateColumn } from '../../components/DateColumn';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { useFormatters } from '../../hooks/useFormatters';

export function StatementRow({ statement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const { id, title, issuedAt, read, reimbursedCents } = statement;
  return (
    <ListRow
      leading={<DateColumn date={issuedAt} />}
      title={title}
      titleProps={{ fontFamily: read ? '$body' : '$bodyBold' }}
      subtitle={
        reimbursedCents === null
          ? t('mailbox.issuedOn', { date: formatDate(issuedAt) })
          : t('mailbox.reimbursedAmount', { amount: formatMoney(reimbursedCents) })
      }
      badge={!read && <StatusChip tone="accent" label={t('mailbox.new')} />}
      onPress={() => navigation.navigate('Statement', { id })}
    />
  );
}
