import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeDisputes } from './describeDisputes';
import { describeAlternatives, describeName } from '../../domain/record/alternatives';
import { getAppointmentSubject } from '../../domain/record/appointments';
import { KINDS } from '../../domain/record/kinds';
import { JOINED_OPTION_INDEX, isJoinable } from '../../domain/record/reviseVersions';
import { getSection } from '../../domain/record/sections';
import { useEntry } from '../../hooks/record/useRecord';
import { useTextContext } from '../../hooks/record/useRecordViews';
import { useServices } from '../../hooks/useServices';
import { joinLabels } from '../../utils/joinLabels';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { CardList } from '../Card';
import { ErrorNotice } from '../ErrorNotice';
import { Column } from '../layout';
import { Notice } from '../Notice';
import { RadioRow } from '../RadioRow';
import { Text } from '../Text';

/** "Mila · Medicine · Cetirizine". */
function describeSubject(entry, { t, entries }) {
  if (entry.kind === 'person') return describeName(entry, t);
  const personName = describeName(entries.person.get(entry.value.personId), t);
  if (entry.kind === 'invoice') {
    const title = describeAlternatives(entry, KINDS.invoice.getName, t);
    return joinLabels(personName, t('submissions.types.invoice'), title);
  }
  if (entry.kind === 'reminder') {
    return joinLabels(
      personName,
      t('record.conflict.reminder'),
      getAppointmentSubject(entry.value),
    );
  }
  if (entry.kind === 'schedule') {
    return joinLabels(personName, describeName(entries.medicine.get(entry.value.medicineId), t));
  }
  const sectionLabel = t(`record.sections.${getSection(entry)}.one`);
  return joinLabels(
    personName,
    sectionLabel,
    describeAlternatives(entry, KINDS[entry.kind].getName, t),
  );
}

function DisputeChoice({ dispute: { label, options }, canJoin, chosenIndex, onChoose }) {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={label} gap="$xs">
      <Text variant="overline">{label}</Text>
      <CardList>
        {options.map(({ text, source }, index) => (
          <RadioRow
            key={index}
            title={text}
            subtitle={source}
            isSelected={index === chosenIndex}
            onPress={() => onChoose(index)}
          />
        ))}
        {canJoin && (
          <RadioRow
            title={t('record.conflict.bothRight')}
            subtitle={t('record.conflict.bothRightHint')}
            isSelected={chosenIndex === JOINED_OPTION_INDEX}
            onPress={() => onChoose(JOINED_OPTION_INDEX)}
          />
        )}
      </CardList>
    </Column>
  );
}

function ConflictForm({ openedEntry, isLast, onNext }) {
  const { t } = useTranslation();
  const { record } = useServices();
  const context = useTextContext();
  const resolution = useMutation({
    mutationFn: ({ entry, optionIndexes }) => record.resolveConflict(entry, optionIndexes),
    onSuccess: onNext,
  });
  const storedEntry = useEntry(openedEntry.kind, openedEntry.id);
  // The user's own choice reaches the store before the sheet moves on.
  const isSubmitted = resolution.isPending || resolution.isSuccess;
  const entry = isSubmitted ? resolution.variables.entry : storedEntry;
  const disputes = entry ? describeDisputes(entry, context) : [];

  // A choice is stored under the content of its dispute, so it lapses if a merge changes that.
  const disputeKeys = disputes.map((dispute) => JSON.stringify(dispute));
  const [initialKeys] = useState(disputeKeys);
  const [choices, setChoices] = useState({});
  const optionIndexes = disputeKeys.map((key) => choices[key]);

  function chooseOption(disputeKey, optionIndex) {
    if (resolution.isError) resolution.reset();
    setChoices({ ...choices, [disputeKey]: optionIndex });
  }

  const subject = (
    <Text variant="bodyStrong">{describeSubject(entry ?? openedEntry, context)}</Text>
  );
  if (disputes.length === 0) {
    return (
      <>
        {subject}
        <Notice role="alert" icon={Check} message={t('record.conflict.settled')} />
        <Button label={t(isLast ? 'common.done' : 'common.continue')} onPress={onNext} />
      </>
    );
  }
  return (
    <>
      <Column>
        {subject}
        <Text variant="caption">{t('record.conflict.explanation')}</Text>
      </Column>
      {disputeKeys.some((key) => !initialKeys.includes(key)) && (
        <Notice role="alert" tone="info" icon={RefreshCw} message={t('record.conflict.changed')} />
      )}
      {disputes.map((dispute, index) => (
        <DisputeChoice
          key={entry.disputes[index].fieldNames[0]}
          dispute={dispute}
          canJoin={isJoinable(entry.kind, entry.disputes[index])}
          chosenIndex={optionIndexes[index]}
          onChoose={(optionIndex) => chooseOption(disputeKeys[index], optionIndex)}
        />
      ))}
      <ErrorNotice error={resolution.error} />
      <Button
        label={t('record.conflict.keep')}
        isBusy={isSubmitted}
        isDisabled={optionIndexes.every((optionIndex) => optionIndex === undefined)}
        onPress={() => resolution.mutate({ entry, optionIndexes })}
      />
      {!isLast && (
        <Button
          variant="link"
          label={t('record.conflict.skip')}
          isDisabled={isSubmitted}
          onPress={onNext}
        />
      )}
    </>
  );
}

/** Leads through the conflicts of `openedEntries`. A dispute without a choice stays open. */
export function ConflictSheet({ openedEntries, onClose }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(0);
  const count = openedEntries.length;
  const isLast = index === count - 1;
  const title =
    count > 1
      ? t('record.conflict.numberedQuestion', { number: index + 1, total: count })
      : t('record.conflict.question');
  return (
    <BottomSheet key={index} isOpen title={title} onClose={onClose}>
      <ConflictForm
        openedEntry={openedEntries[index]}
        isLast={isLast}
        onNext={isLast ? onClose : () => setIndex(index + 1)}
      />
    </BottomSheet>
  );
}
