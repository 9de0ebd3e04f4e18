import { differenceInYears } from 'date-fns/differenceInYears';
import { useTranslation } from 'react-i18next';

import { ConflictChip } from './ConflictChip';
import { DueChip } from './DueChip';
import { Card } from '../../components/Card';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { PersonAvatar } from '../../components/record/PersonAvatar';
import { describeAlternatives, describeName } from '../../domain/record/alternatives';
import { isUrgent } from '../../domain/record/vaccinations';
import { useDueDateLists } from '../../hooks/record/useDueDateLists';
import { usePersonEntries } from '../../hooks/record/useRecord';
import { useRecordNavigation } from '../../hooks/record/useRecordNavigation';
import { useToday } from '../../hooks/useToday';
import { toLocalDate } from '../../utils/dates';
import { joinLabels } from '../../utils/joinLabels';

/** Returns the earliest of `dueDates` with their `overdueCount`, if any is urgent. */
function summarizeDueDates(dueDates) {
  const overdueCount = dueDates.filter(({ status }) => status === 'overdue').length;
  return dueDates.some(isUrgent) ? { ...dueDates[0], overdueCount } : undefined;
}

export function PersonCard({ person }) {
  const { t } = useTranslation();
  const { openEntry } = useRecordNavigation();
  const today = useToday();
  const entryCount = usePersonEntries(person.id).length;
  const dueDates = useDueDateLists(person.id).map(summarizeDueDates);
  const isDue = dueDates.some(Boolean);
  const isStacked = person.isConflicted || dueDates.length > 1;

  function describeRelation({ relation, birthDate }) {
    const age = differenceInYears(toLocalDate(today), toLocalDate(birthDate));
    return relation === 'child' && age > 0
      ? t('record.childOfAge', { age })
      : t(`record.relations.${relation}`);
  }

  const badges = (person.isConflicted || isDue) && (
    <Row flexShrink={1} flexWrap="wrap" gap="$xs">
      {person.isConflicted && <ConflictChip />}
      {isDue && <DueChip dueDates={dueDates} />}
    </Row>
  );
  return (
    <Card paddingVertical="$xs" marginBottom="$sm">
      <ListRow
        isClamped={!person.isConflicted}
        leading={<PersonAvatar person={person} />}
        title={describeName(person, t)}
        titleProps={{ variant: 'heading' }}
        subtitle={joinLabels(
          describeAlternatives(person, describeRelation, t),
          entryCount > 0 ? t('record.counts.entry', { count: entryCount }) : t('record.noEntries'),
        )}
        badge={badges}
        isBadgeBelow={isStacked}
        trailing={isDue && !isStacked ? null : undefined}
        onPress={() => openEntry(person)}
      />
    </Card>
  );
}
