import isEqual from 'fast-deep-equal';
import Hand from 'lucide-react-native/icons/hand';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { listPossibleValues, describeItemMedicine } from '../../../domain/record/alternatives';
import { useRecordStore } from '../../../hooks/record/useRecord';
import { useRecordViews, useSectionAppearance } from '../../../hooks/record/useRecordViews';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

const DAY_PERIODS = [
  { endTime: '05:00', icon: Moon },
  { endTime: '11:00', icon: Sunrise },
  { endTime: '17:00', icon: Sun },
  { endTime: '20:00', icon: Sunset },
  { endTime: '24:00', icon: Moon },
];

const getTimeIcon = (time) => DAY_PERIODS.find(({ endTime }) => time < endTime).icon;

function DoseTile({ icon, title, dose }) {
  const isCompact = useIsCompactLayout();
  return (
    <Column width={isCompact ? '100%' : '50%'} padding="$xs">
      <Row
        flexGrow={1}
        gap={10}
        paddingHorizontal="$md"
        paddingVertical={10}
        borderRadius="$input"
        backgroundColor="$background"
      >
        <Icon icon={icon} />
        <Column flex={1}>
          <Text variant="figure">{title}</Text>
          <Text variant="caption">{dose}</Text>
        </Column>
      </Row>
    </Column>
  );
}

function DoseTiles({ item }) {
  const { t } = useTranslation();
  return (
    <Row flexWrap="wrap" alignItems="stretch" marginHorizontal={-4} marginTop={-4}>
      {item.times.map(({ id, time }) => (
        <DoseTile key={id} icon={getTimeIcon(time)} title={time} dose={item.dose} />
      ))}
      {item.times.length === 0 && (
        <DoseTile icon={Hand} title={t('record.plan.asNeeded')} dose={item.dose} />
      )}
    </Row>
  );
}

export function PlanItemCard({ plan, item }) {
  const getSectionAppearance = useSectionAppearance();
  const { t } = useTranslation();
  const { PlanItemReminderChip } = useRecordViews();
  const medicinesById = useRecordStore((state) => state.entries.medicine);
  const { name, details } = describeItemMedicine(item, medicinesById, t);
  const possibleItems = listPossibleValues(plan)
    .flatMap(({ items }) => items.filter(({ id }) => id === item.id))
    .filter((one, index, list) => list.findIndex((other) => isEqual(one, other)) === index);

  return (
    <Card paddingTop={2} paddingBottom={10}>
      <ListRow
        {...getSectionAppearance('medicine')}
        title={name}
        subtitle={details}
        badge={
          <PlanItemReminderChip planId={plan.id} itemId={item.id} personId={plan.value.personId} />
        }
      />
      {possibleItems.map((possibleItem, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="overline" color="$warning" marginTop="$xs" marginBottom="$sm">
              {t('record.conflict.or')}
            </Text>
          )}
          <DoseTiles item={possibleItem} />
        </Fragment>
      ))}
    </Card>
  );
}
