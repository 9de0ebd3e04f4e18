import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { describeName, joinAlternatives } from '../../domain/record/alternatives';
import { SELF_PERSON_ID } from '../../domain/record/entries';
import { useCareLabels, useDoseStatus } from '../../hooks/reminders/useCareLog';
import { useToday } from '../../hooks/useToday';
import { toCalendarDate } from '../../utils/dates';
import { joinLabels } from '../../utils/joinLabels';
import { Center } from '../layout';
import { ListRow } from '../ListRow';
import { getMedicineAppearance } from '../record/medicineAppearance';
import { StatusChip } from '../StatusChip';
import { Text } from '../Text';

function ActionPill({ label }) {
  return (
    <Center minHeight={36} paddingHorizontal="$lg" borderRadius="$round" backgroundColor="$text">
      <Text variant="captionStrong" color="$background">
        {label}
      </Text>
    </Center>
  );
}

/** An as-needed medicine with its last dose. It can be pressed before its next dose is due, too. */
export function AsNeededRow({ asNeededMedicine, tone, onPress }) {
  const { t } = useTranslation();
  const labels = useCareLabels();
  const today = useToday();
  const { medicine, amounts, limits } = asNeededMedicine;
  const { lastDose, elapsedMinutes, recentCount, nextTimestamp } = useDoseStatus(asNeededMedicine);
  const appearance = getMedicineAppearance(medicine.value);
  const actionKey = medicine.value.personId === SELF_PERSON_ID ? 'take' : 'give';
  const badge = nextTimestamp ? (
    <StatusChip
      tone="warning"
      icon={Clock}
      label={t('careLog.asNeeded.from', { time: labels.formatInstant(nextTimestamp) })}
    />
  ) : (
    <ActionPill label={t(`careLog.asNeeded.${actionKey}`)} />
  );
  return (
    <ListRow
      icon={appearance.icon}
      tone={tone ?? appearance.tone}
      title={joinLabels(describeName(medicine, t), joinAlternatives(amounts, t))}
      subtitle={
        lastDose
          ? joinLabels(
              labels.formatElapsedTime(elapsedMinutes),
              labels.describeRecentCount(recentCount, limits),
            )
          : t('careLog.asNeeded.noRecentDose')
      }
      badge={badge}
      isBadgeBelow={nextTimestamp !== null && toCalendarDate(nextTimestamp) !== today}
      trailing={null}
      onPress={onPress}
    />
  );
}
