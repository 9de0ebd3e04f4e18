import { useMutation } from '@tanstack/react-query';
import Split from 'lucide-react-native/icons/split';
import { useMemo, useState } from 'react';

import {
  describeName,
  listPossibleValues,
  stackAlternatives,
} from '../../domain/record/alternatives';
import { listContradictionSaves, listContradictions } from '../../domain/record/contradictions';
import { describeWholeDosage } from '../../domain/record/describeDosage';
import { useTextContext } from '../../hooks/record/useRecordViews';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { CardList } from '../Card';
import { ErrorNotice } from '../ErrorNotice';
import { Notice } from '../Notice';
import { RadioRow } from '../RadioRow';
import { Text } from '../Text';

const getContradictionKey = ({ schedules }) => schedules.map(({ id }) => id).join();

function describeSubject({ medicineId, schedules }, { t, entries }) {
  return joinLabels(
    describeName(entries.person.get(schedules[0].value.personId), t),
    describeName(entries.medicine.get(medicineId), t),
  );
}

function listOptions({ schedules }, context) {
  const { t, formatters, entries } = context;
  function describeSchedule(schedule) {
    const plan = entries.plan.get(schedule.value.planId)?.value;
    const texts = listPossibleValues(schedule).map(({ dosage }) =>
      describeWholeDosage(dosage, context),
    );
    return {
      keptIds: [schedule.id],
      title: stackAlternatives(texts, t),
      subtitle: plan
        ? t('medicines.contradiction.fromPlan', { date: formatters.formatDate(plan.validFrom) })
        : t('medicines.contradiction.fromReminder'),
    };
  }
  return [
    ...schedules.map(describeSchedule),
    {
      keptIds: schedules.map(({ id }) => id),
      title: t('medicines.questions.both.title'),
      subtitle: t('medicines.questions.both.subtitle'),
    },
  ];
}

function ContradictionSheet({ contradiction, onClose }) {
  const context = useTextContext();
  const { t, today } = context;
  const { record } = useServices();
  // A choice is stored as its text, so it lapses if a merge changes that dosage.
  const [choice, setChoice] = useState(null);
  const options = listOptions(contradiction, context);
  const getOptionKey = (option) => JSON.stringify(option);
  const chosenOption = options.find((option) => getOptionKey(option) === choice);
  const resolution = useMutation({
    mutationFn: ({ keptIds }) =>
      record.saveEntries(listContradictionSaves(contradiction, keptIds, today)),
    onSuccess: onClose,
  });
  const title = t('medicines.contradiction.question');
  return (
    <BottomSheet isOpen title={title} onClose={onClose}>
      <Text variant="bodyStrong">{describeSubject(contradiction, context)}</Text>
      <CardList role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <RadioRow
            key={option.keptIds.join()}
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option === chosenOption}
            onPress={() => setChoice(getOptionKey(option))}
          />
        ))}
      </CardList>
      <Text variant="caption">{t('medicines.contradiction.explanation')}</Text>
      <ErrorNotice error={resolution.error} />
      <Button
        label={t('record.conflict.keep')}
        isBusy={resolution.isPending}
        isDisabled={!chosenOption}
        onPress={() => resolution.mutate(chosenOption)}
      />
    </BottomSheet>
  );
}

/** Asks which of a medicine's two dosages is right. `medicineIds` limits it to those medicines. */
export function ContradictionNotices({ medicineIds }) {
  const context = useTextContext();
  const { t, entries, today } = context;
  const [openedKey, setOpenedKey] = useState(null);
  const contradictions = useMemo(() => listContradictions(entries, today), [entries, today]).filter(
    ({ medicineId }) => medicineIds?.includes(medicineId) ?? true,
  );
  const openedContradiction = contradictions.find(
    (contradiction) => getContradictionKey(contradiction) === openedKey,
  );
  return (
    <>
      {contradictions.map((contradiction) => (
        <Notice
          key={getContradictionKey(contradiction)}
          tone="warning"
          icon={Split}
          title={t('medicines.contradiction.title')}
          message={describeSubject(contradiction, context)}
          actions={[
            {
              label: t('record.conflict.compare'),
              onPress: () => setOpenedKey(getContradictionKey(contradiction)),
            },
          ]}
        />
      ))}
      {openedContradiction && (
        <ContradictionSheet
          contradiction={openedContradiction}
          onClose={() => setOpenedKey(null)}
        />
      )}
    </>
  );
}
