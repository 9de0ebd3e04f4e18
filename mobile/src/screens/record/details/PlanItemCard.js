import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Hand from 'lucide-react-native/icons/hand';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/layout';
import { ListRow } from '../../../components/ListRow';
import { ConflictNotice } from '../../../components/record/ConflictNotice';
import { DosageSteps } from '../../../components/record/DosageSteps';
import { getTimeIcon } from '../../../components/record/getTimeIcon';
import { getMedicineAppearance } from '../../../components/record/medicineAppearance';
import { StatusChip } from '../../../components/StatusChip';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describeMedicine, listPossibleValues } from '../../../domain/record/alternatives';
import {
  describeFrequency,
  describeLimits,
  describeProgress,
} from '../../../domain/record/describeDosage';
import { getCurrentPeriod, isAsNeeded } from '../../../domain/record/dosages';
import { canNotify } from '../../../domain/record/medication';
import { useEntry } from '../../../hooks/record/useRecord';
import { useTextContext } from '../../../hooks/record/useRecordViews';
import { useReminderSwitch } from '../../../hooks/record/useReminderSwitch';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToday } from '../../../hooks/useToday';
import { capitalizeText } from '../../../utils/capitalizeText';
import { joinLabels } from '../../../utils/joinLabels';
import { listDistinct } from '../../../utils/listDistinct';

function DoseTile({ icon, title, amount }) {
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
          {amount ? <Text variant="caption">{amount}</Text> : null}
        </Column>
      </Row>
    </Column>
  );
}

function DoseTiles({ period }) {
  const { t } = useTranslation();
  return (
    <Row flexWrap="wrap" alignItems="stretch" marginHorizontal={-4} marginTop={-4}>
      {period.doses.map(({ time, amount }) => (
        <DoseTile key={time} icon={getTimeIcon(time)} title={time} amount={amount} />
      ))}
      {isAsNeeded(period) && (
        <DoseTile icon={Hand} title={t('record.plan.asNeeded')} amount={period.recurrence.amount} />
      )}
    </Row>
  );
}

function Dosage({ value }) {
  const { dosage } = value;
  const context = useTextContext();
  const period = getCurrentPeriod(dosage, context.today);
  const rule = isAsNeeded(period)
    ? describeLimits(period.recurrence, context)
    : describeFrequency(period, context);
  return (
    <>
      <Row gap="$sm" paddingBottom="$sm">
        <Text variant="captionStrong" flex={1}>
          {capitalizeText(joinLabels(rule, describeProgress(dosage, context)))}
        </Text>
        <Icon icon={ChevronRight} color="$textMuted" size={18} />
      </Row>
      {dosage.periods.length > 1 ? <DosageSteps value={value} /> : <DoseTiles period={period} />}
    </>
  );
}

function NotificationChip({ schedule, name }) {
  const { t } = useTranslation();
  const { isOn, setIsOn } = useReminderSwitch(schedule);
  return (
    <Touchable
      role="switch"
      label={t('medicines.switch', { name })}
      aria-checked={isOn}
      onPress={() => setIsOn(!isOn)}
    >
      <Row minHeight="$target">
        {isOn ? (
          <StatusChip tone="brand" icon={Bell} label={t('medicines.plan.notifying')} />
        ) : (
          <StatusChip tone="neutral" icon={BellOff} label={t('medicines.plan.silent')} />
        )}
      </Row>
    </Touchable>
  );
}

export function PlanItemCard({ schedule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const medicine = useEntry('medicine', schedule.value.medicineId);
  const { name, details } = describeMedicine(medicine, t);
  const values = listDistinct(
    listPossibleValues(schedule).map(({ dosage, history }) => ({ dosage, history })),
  );
  return (
    <>
      <ConflictNotice entry={schedule} />
      <Card role="group" aria-label={name} paddingTop={2} paddingBottom={10}>
        <ListRow
          {...getMedicineAppearance(medicine?.value)}
          title={name}
          subtitle={details}
          badge={canNotify(schedule, today) && <NotificationChip schedule={schedule} name={name} />}
        />
        <Touchable
          accessibilityHint={t('medicines.editDosage')}
          onPress={() => navigation.navigate('ScheduleEditor', { entryId: schedule.id })}
        >
          {values.map((value, index) => (
            <Fragment key={index}>
              {index > 0 && (
                <Text variant="overline" color="$warning" marginTop="$xs" marginBottom="$sm">
                  {t('record.conflict.or')}
                </Text>
              )}
              <Dosage value={value} />
            </Fragment>
          ))}
        </Touchable>
      </Card>
    </>
  );
}
