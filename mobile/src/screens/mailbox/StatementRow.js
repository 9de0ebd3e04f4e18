import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { DateColumn } from '../../components/DateColumn';
import { ListRow } from '../../components/ListRow';
import { StatusChip } from '../../components/StatusChip';
import { getOutcome, isUnread } from '../../domain/mailbox/statements';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';

const NEW_CHIP = { tone: 'accent', labelKey: 'mailbox.new' };
const REPLACED_CHIP = { tone: 'neutral', labelKey: 'mailbox.replaced.chip' };

function describeAmounts(statement, t, { formatDate, formatMoney }) {
  const { issuedAt, replaced, reimbursedCents } = statement;
  if (replaced) return t('mailbox.replaced.hint');
  if (reimbursedCents === null) return t('mailbox.issuedOn', { date: formatDate(issuedAt) });
  return t(`mailbox.outcomes.${getOutcome(statement)}`, {
    amount: formatMoney(Math.abs(reimbursedCents)),
  });
}

export function StatementRow({ statement }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isCompact = useIsCompactLayout();
  const { id, title, issuedAt, replaced } = statement;
  const isNew = isUnread(statement);
  const chip = (replaced && REPLACED_CHIP) || (isNew && NEW_CHIP);
  return (
    <ListRow
      isClamped
      leading={<DateColumn date={issuedAt} />}
      title={title}
      titleProps={{
        fontFamily: isNew ? '$bodyBold' : '$body',
        color: replaced ? '$textMuted' : '$text',
      }}
      subtitle={describeAmounts(statement, t, formatters)}
      badge={chip && <StatusChip tone={chip.tone} label={t(chip.labelKey)} />}
      // Beside a badge or on a narrow phone, the chevron would break a long German word.
      trailing={chip || isCompact ? null : undefined}
      onPress={() => navigation.navigate('Statement', { id })}
    />
  );
}
