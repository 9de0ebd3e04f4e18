import { differenceInYears } from 'date-fns/differenceInYears';
import { useTranslation } from 'react-i18next';

import { DueChip } from './DueChip';
import { PersonAvatar } from './PersonAvatar';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { isUrgent } from '../../domain/record/vaccinations';
import { useDueDates } from '../../hooks/record/useDueDates';
import { usePersonEntries } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useToday } from '../../hooks/useToday';
import { toLocalDate } from '../../utils/dates';
import { joinLabels } from '../../utils/joinLabels';

export function PersonCard({ person }) {
  const { t } = useTranslation();
  const { openEntry } = useRecordNavigation();
  const { name, relation, birthDate } = person.value;
  const age = differenceInYears(toLocalDate(useToday()), toLocalDate(birthDate));
  const entryCount = usePersonEntries(person.id).length;
  const dueDates = useDueDates(person.id);
  const overdueCount = dueDates.filter(({ status }) => status === 'overdue').length;
  const hasBadge = dueDates.some(isUrgent);
  return (
    <Card paddingVertical="$xs" marginBottom="$sm">
      <ListRow
        isClamped
        leading={<PersonAvatar person={person} />}
        title={name}
        titleProps={{ variant: 'heading' }}
        subtitle={joinLabels(
          relation === 'child' && age > 0
            ? t('record.childOfAge', { age })
            : t(`record.relations.${relation}`),
          entryCount > 0 ? t('record.counts.entry', { count: entryCount }) : t('record.noEntries'),
        )}
        badge={hasBadge && <DueChip dueDate={dueDates[0]} overdueCount={overdueCount} />}
        trailing={hasBadge ? null : undefined}
        onPress={() => openEntry(person)}
      />
    </Card>
  );
}
